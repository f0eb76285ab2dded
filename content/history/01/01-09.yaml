- id: 1470-seongjong-enthroned
  year: 1470
  calendar: gregorian
  lunarDate: { year: 1469, month: 11, day: 28 }
  placeIds: [tour-126508, tour-126525]
  source:
    dataset: annals
    reference: wha_10111028_008
  texts:
    ko:
      title: 성종 즉위
      summary: 예종이 세상을 떠난 바로 그날, 어린 조카 성종이 경복궁 근정문에서 왕위에 올랐습니다. 조선의 기본 법전인 경국대전을 완성한 그는 지금 강남의 선릉에 잠들어 있습니다.
    en:
      title: King Seongjong takes the throne
      summary: On the very day King Yejong died, his young nephew Seongjong was enthroned at Geunjeongmun Gate in Gyeongbokgung Palace. He went on to complete Joseon's basic legal code and now lies at Seolleung, in the middle of Gangnam.
    ja:
      title: 成宗が即位
      summary: 睿宗が亡くなったその日、幼い甥の成宗が景福宮の勤政門で即位しました。朝鮮の基本法典である経国大典を完成させた成宗は、いま江南の宣陵に眠っています。
    zh-Hans:
      title: 成宗即位
      summary: 睿宗去世当天，他年幼的侄子成宗便在景福宫勤政门即位。成宗后来完成了朝鲜的基本法典《经国大典》，如今长眠于江南的宣陵。
    es:
      title: Seongjong sube al trono
      summary: El mismo día en que murió el rey Yejong, su joven sobrino Seongjong fue entronizado en la puerta Geunjeongmun del Palacio Gyeongbokgung. Completó el código legal básico de Joseon y hoy descansa en Seolleung, en pleno Gangnam.
    pt:
      title: Seongjong sobe ao trono
      summary: No mesmo dia da morte do rei Yejong, seu jovem sobrinho Seongjong foi entronizado no portão Geunjeongmun do Palácio Gyeongbokgung. Ele concluiu o código de leis fundamental de Joseon e hoje repousa em Seolleung, no meio de Gangnam.
    vi:
      title: Vua Seongjong lên ngôi
      summary: Ngay trong ngày vua Yejong băng hà, người cháu nhỏ tuổi Seongjong lên ngôi tại cổng Geunjeongmun của Cung điện Gyeongbokgung. Ông đã hoàn thành bộ luật nền tảng của Joseon và nay yên nghỉ ở lăng Seolleung giữa Gangnam.
    th:
      title: พระเจ้าซองจงขึ้นครองราชย์
      summary: ในวันเดียวกับที่พระเจ้าเยจงสวรรคต พระเจ้าซองจงผู้เป็นพระภาติยะวัยเยาว์ก็ขึ้นครองราชย์ที่ประตูคึนจองมุนในพระราชวังคยองบกกุง พระองค์ทรงทำให้ประมวลกฎหมายหลักของโชซอนเสร็จสมบูรณ์ และปัจจุบันพระศพอยู่ที่สุสานซอลลึงกลางย่านคังนัม
    id:
      title: Raja Seongjong naik takhta
      summary: Tepat pada hari Raja Yejong mangkat, keponakannya yang masih belia, Seongjong, dinobatkan di Gerbang Geunjeongmun, Istana Gyeongbokgung. Ia kelak merampungkan kitab hukum dasar Joseon dan kini dimakamkan di Seolleung, di tengah Gangnam.
