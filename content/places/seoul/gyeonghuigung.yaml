id: tour-126484
region: seoul
lat: 37.570388
lng: 126.968492
address: 서울특별시 종로구 새문안로 45
importance: 2
category: history
placeType: palace
designation: historic-site
era: joseon
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 경희궁
    description: 서울의 다섯 궁궐 가운데 가장 조용한 이곳에는 한때 백여 채의 건물이 있었습니다. 1623년에 완성되어 서궐로 불렸고 열 명의 왕이 머물렀으며, 영조는 오랜 재위 기간의 상당 부분을 여기서 보냈습니다. 그러나 많은 전각이 경복궁 중건 자재로 뜯겨 나갔고, 1910년 일본인 학교가 들어서면서 나머지도 대부분 사라졌습니다. 지금 보이는 숭정전 일대는 발굴을 거쳐 다시 세운 것입니다. 비탈을 따라 층층이 오르는 행각을 지나, 뒤편의 큰 바위 서암까지 가 보십시오.
  en:
    name: Gyeonghuigung Palace
    description: The quietest of Seoul's five palaces once had about a hundred buildings. Completed in 1623 and known as the Western Palace, it housed ten kings, among them Yeongjo, who spent much of his long reign here. Many halls were later taken apart to rebuild Gyeongbokgung, and most of the rest vanished after a school for Japanese residents arrived in 1910. Today's throne hall, Sungjeongjeon, was reconstructed following excavations. Walk past the corridors stepping up the slope to Seoam, the great rock at the back.
  ja:
    name: 慶熙宮
    description: ソウルの五大宮殿で最も静かなこの場所には、かつて百棟ほどの建物がありました。1623年に完成して西闕と呼ばれ、十人の王が暮らし、英祖は長い治世の多くをここで過ごしました。しかし多くの殿閣が景福宮再建の資材として解体され、1910年に日本人向けの学校が置かれると、残りもほとんど姿を消しました。現在の正殿、崇政殿は発掘を経て再建されたものです。斜面を階段状に上る回廊を過ぎ、奥の大岩、瑞岩まで足を延ばしてみてください。
  zh-Hans:
    name: 庆熙宫
    description: 这是首尔五大宫殿中最安静的一座，当年却有约一百栋建筑。它于1623年建成，又称西阙，先后住过十位国王，英祖漫长的在位岁月有许多是在这里度过的。后来不少殿阁被拆去重建景福宫，1910年日本人学校迁入后，其余建筑也大多消失。如今的正殿崇政殿是经考古发掘后重建的。沿着顺坡层层抬升的回廊往里走，可以看到宫后的巨石瑞岩。
  es:
    name: Palacio Gyeonghuigung
    description: El más tranquilo de los cinco palacios de Seúl tuvo un centenar de edificios. Terminado en 1623 y llamado Palacio del Oeste, alojó a diez reyes, entre ellos Yeongjo, que pasó aquí buena parte de su largo reinado. Muchos pabellones se desmontaron para reconstruir Gyeongbokgung, y casi todo lo demás desapareció tras instalarse una escuela para japoneses en 1910. El actual salón del trono, Sungjeongjeon, se reconstruyó después de las excavaciones. Suba junto a las galerías escalonadas hasta Seoam, la gran roca del fondo.
  pt:
    name: Palácio Gyeonghuigung
    description: O mais tranquilo dos cinco palácios de Seul já teve cerca de cem edifícios. Concluído em 1623 e chamado de Palácio do Oeste, abrigou dez reis, entre eles Yeongjo, que passou aqui boa parte de seu longo reinado. Muitos salões foram desmontados para reconstruir Gyeongbokgung, e quase todo o resto sumiu com a chegada de uma escola para japoneses em 1910. O atual salão do trono, Sungjeongjeon, foi refeito após escavações. Suba ao lado das galerias em degraus até Seoam, a grande rocha dos fundos.
  vi:
    name: Cung điện Gyeonghuigung
    description: Cung điện yên tĩnh nhất trong năm cung của Seoul từng có khoảng một trăm công trình. Hoàn thành năm 1623 và được gọi là Tây cung, nơi đây là chỗ ở của mười đời vua, trong đó Yeongjo sống một phần lớn triều đại dài của mình. Về sau, nhiều điện bị dỡ để dựng lại Gyeongbokgung, và hầu hết phần còn lại biến mất khi trường học cho người Nhật xuất hiện năm 1910. Chính điện Sungjeongjeon hiện nay được phục dựng sau khai quật. Hãy đi dọc dãy hành lang giật cấp lên tới Seoam, tảng đá lớn phía sau.
  th:
    name: พระราชวังคยองฮีกุง
    description: วังที่เงียบสงบที่สุดในห้าพระราชวังของโซลเคยมีอาคารราวร้อยหลัง สร้างเสร็จใน ค.ศ. 1623 และได้ชื่อว่าวังตะวันตก มีกษัตริย์ประทับสิบพระองค์ รวมถึงพระเจ้ายองโจซึ่งทรงใช้เวลาหลายปีของรัชกาลอันยาวนานที่นี่ ต่อมาตำหนักจำนวนมากถูกรื้อไปสร้างคยองบกกุงขึ้นใหม่ ที่เหลือก็หายไปเกือบหมดเมื่อมีโรงเรียนสำหรับชาวญี่ปุ่นมาตั้งใน ค.ศ. 1910 ท้องพระโรงซุงจองจอนที่เห็นสร้างใหม่หลังการขุดค้น ลองเดินผ่านระเบียงที่ไล่ระดับตามเนินไปจนถึงซออัม หินก้อนใหญ่ด้านหลัง
  id:
    name: Istana Gyeonghuigung
    description: Yang paling sunyi di antara lima istana Seoul ini dahulu memiliki sekitar seratus bangunan. Rampung pada 1623 dan dijuluki Istana Barat, tempat ini dihuni sepuluh raja, termasuk Yeongjo, yang melewatkan banyak tahun dari masa pemerintahannya yang panjang di sini. Banyak balai kemudian dibongkar untuk membangun kembali Gyeongbokgung, dan sisanya hampir lenyap setelah sekolah bagi warga Jepang berdiri pada 1910. Balai takhta Sungjeongjeon direkonstruksi setelah penggalian. Lewati selasar yang berundak di lereng menuju Seoam, batu besar di belakang.
