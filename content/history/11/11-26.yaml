- id: 1394-capital-moves-to-hanyang
  year: 1394
  calendar: gregorian
  lunarDate: { year: 1394, month: 10, day: 25 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: waa_10310025_001
  texts:
    ko:
      title: 한양으로 도읍을 옮기다
      summary: 태조가 조정을 이끌고 개경을 떠나 오늘의 서울인 한양으로 향했습니다. 아직 궁궐이 없어 옛 관아에 머물렀고, 그해 겨울 백악산 아래에서 경복궁 공사가 시작되었습니다.
    en:
      title: The capital moves to Seoul
      summary: King Taejo led his court out of Gaegyeong for Hanyang, the city now called Seoul. With no palace ready he lodged in a local government guesthouse, and work on Gyeongbokgung began that winter below Bugaksan.
    ja:
      title: 漢陽への遷都
      summary: 太祖が朝廷を率いて開京を離れ、今のソウルである漢陽へ向かいました。宮殿はまだなく役所の客舎に滞在し、その冬に北岳山のふもとで景福宮の工事が始まりました。
    zh-Hans:
      title: 迁都汉阳
      summary: 太祖率朝廷离开开京，前往汉阳，即今天的首尔。当时尚无宫殿，他暂住官署客舍，景福宫于当年冬天在北岳山下动工。
    es:
      title: La capital se traslada a Seúl
      summary: El rey Taejo partió con su corte de Gaegyeong hacia Hanyang, la actual Seúl. Sin palacio aún, se alojó en una posada oficial, y ese invierno empezó a construirse Gyeongbokgung al pie del Bugaksan.
    pt:
      title: A capital muda para Seul
      summary: O rei Taejo partiu com a corte de Gaegyeong para Hanyang, a atual Seul. Ainda sem palácio, alojou-se numa hospedaria oficial, e naquele inverno começou a obra de Gyeongbokgung ao pé do Bugaksan.
    vi:
      title: Dời đô về Seoul
      summary: Vua Taejo đưa triều đình rời Gaegyeong về Hanyang, tức Seoul ngày nay. Chưa có cung điện, ông tạm ở công quán, và mùa đông ấy Gyeongbokgung khởi công dưới núi Bugaksan.
    th:
      title: ย้ายเมืองหลวงมาโซล
      summary: พระเจ้าแทโจนำราชสำนักออกจากแคกยองสู่ฮันยางหรือโซลในปัจจุบัน เมื่อยังไม่มีวังจึงประทับที่เรือนรับรอง และฤดูหนาวนั้นก็เริ่มสร้างคยองบกกุงที่เชิงเขาพูกักซัน
    id:
      title: Ibu kota pindah ke Seoul
      summary: Raja Taejo memimpin istananya dari Gaegyeong ke Hanyang, kini Seoul. Karena belum ada istana, ia tinggal di wisma pemerintah, dan Gyeongbokgung mulai dibangun musim dingin itu di kaki Bugaksan.
