- id: 1450-munjong-enthroned
  year: 1450
  calendar: gregorian
  lunarDate: { year: 1450, month: 2, day: 22 }
  placeIds: [tour-125545]
  source:
    dataset: annals
    reference: wea_10002022_002
  texts:
    ko:
      title: 문종 즉위
      summary: '29년 동안 세자로 아버지 세종을 도우며 빗물을 그릇에 받아 재는 방법을 실험한 문종이 상중에 왕위에 올랐습니다. 겨우 2년 뒤 세상을 떠난 그는 동구릉의 현릉에 묻혀 있습니다.'
    en:
      title: Munjong succeeds King Sejong
      summary: After twenty-nine years as crown prince, during which he helped his father govern and experimented with measuring rainfall, Munjong took the throne in mourning. He died only two years later and is buried at Hyeolleung in the Donggureung Royal Tombs.
    ja:
      title: 文宗が即位
      summary: '29年間世子として父の世宗を助け、雨量を測る実験もした文宗が、喪中に即位しました。わずか2年後に亡くなり、東九陵の顕陵に葬られています。'
    zh-Hans:
      title: 文宗即位
      summary: 文宗做了二十九年世子，辅佐父亲世宗并试验过测量雨量的方法，这一天在丧期中即位。他仅两年后便去世，葬于东九陵中的显陵。
    es:
      title: Munjong sucede a Sejong
      summary: Tras veintinueve años como heredero, en los que ayudó a gobernar a su padre y ensayó cómo medir la lluvia, Munjong subió al trono de luto. Murió solo dos años después y yace en Hyeolleung, en las Tumbas Reales de Donggureung.
    pt:
      title: Munjong sucede a Sejong
      summary: Após vinte e nove anos como herdeiro, em que ajudou o pai a governar e testou como medir a chuva, Munjong subiu ao trono de luto. Morreu apenas dois anos depois e está sepultado em Hyeolleung, nas Tumbas Reais de Donggureung.
    vi:
      title: Munjong nối ngôi vua Sejong
      summary: Sau hai mươi chín năm làm thế tử, giúp cha trị nước và thử nghiệm cách đo lượng mưa, Munjong lên ngôi giữa kỳ tang. Ông mất chỉ hai năm sau và được an táng ở Hyeolleung trong khu lăng Donggureung.
    th:
      title: พระเจ้ามุนจงสืบราชสมบัติ
      summary: หลังเป็นรัชทายาท 29 ปี ช่วยพระเจ้าเซจงปกครองและทดลองวิธีวัดน้ำฝน พระเจ้ามุนจงก็ขึ้นครองราชย์ระหว่างไว้ทุกข์ พระองค์สวรรคตในอีกเพียงสองปี และพระศพอยู่ที่ฮยอลลึงในสุสานหลวงทงกูรึง
    id:
      title: Munjong menggantikan Raja Sejong
      summary: Setelah dua puluh sembilan tahun menjadi putra mahkota, membantu ayahnya memerintah dan menguji cara mengukur curah hujan, Munjong naik takhta dalam masa berkabung. Ia mangkat dua tahun kemudian dan dimakamkan di Hyeolleung, Makam Kerajaan Donggureung.
