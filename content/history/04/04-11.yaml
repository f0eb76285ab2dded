- id: 1919-provisional-government-founded
  year: 1919
  calendar: gregorian
  placeIds: [tour-127643, tour-129790]
  source:
    dataset: wikidata
    reference: Q12600580
  texts:
    ko:
      title: 대한민국 임시정부 수립
      summary: 상하이에 모인 독립운동가들이 나라 이름을 대한민국으로 정하고 민주 공화제의 임시정부를 세웠습니다. 김구와 이동녕을 비롯해 26년 동안 이 정부를 이끈 이들이 효창공원에 잠들어 있습니다.
    en:
      title: The Provisional Government is founded
      summary: Independence activists meeting in Shanghai chose the name Republic of Korea and set up a democratic government in exile. Several of those who kept it going for twenty-six years, including Kim Gu and Yi Dong-nyeong, are buried in Hyochang Park.
    ja:
      title: 大韓民国臨時政府の樹立
      summary: 上海に集まった独立運動家たちが国名を大韓民国と定め、民主共和制の臨時政府を樹立しました。金九や李東寧など、26年間この政府を支えた人々が孝昌公園に眠っています。
    zh-Hans:
      title: 大韩民国临时政府成立
      summary: 聚集在上海的独立运动家定国号为大韩民国，成立了民主共和制的临时政府。金九、李东宁等支撑这个政府二十六年的人士，长眠于孝昌公园。
    es:
      title: Se funda el Gobierno Provisional
      summary: Independentistas reunidos en Shanghái eligieron el nombre de República de Corea y formaron un gobierno democrático en el exilio. Varios de quienes lo sostuvieron durante veintiséis años, como Kim Gu y Yi Dong-nyeong, están enterrados en el Parque Hyochang.
    pt:
      title: É fundado o Governo Provisório
      summary: Ativistas da independência reunidos em Xangai escolheram o nome República da Coreia e formaram um governo democrático no exílio. Vários dos que o sustentaram por vinte e seis anos, como Kim Gu e Yi Dong-nyeong, estão sepultados no Parque Hyochang.
    vi:
      title: Thành lập Chính phủ Lâm thời
      summary: Các nhà hoạt động độc lập họp ở Thượng Hải chọn quốc hiệu Đại Hàn Dân Quốc và lập chính phủ dân chủ lưu vong. Nhiều người đã duy trì chính phủ ấy qua hai mươi sáu năm, như Kim Gu và Yi Dong-nyeong, yên nghỉ ở Công viên Hyochang.
    th:
      title: ก่อตั้งรัฐบาลเฉพาะกาล
      summary: นักต่อสู้เพื่อเอกราชที่ประชุมกันในเซี่ยงไฮ้เลือกชื่อประเทศว่าสาธารณรัฐเกาหลี และตั้งรัฐบาลประชาธิปไตยพลัดถิ่น หลายคนที่ค้ำจุนรัฐบาลนี้ตลอด 26 ปี เช่น คิมกูและอีดงนยอง ฝังอยู่ที่สวนฮโยชาง
    id:
      title: Pemerintahan Sementara dibentuk
      summary: Para pejuang kemerdekaan yang berkumpul di Shanghai memilih nama Republik Korea dan membentuk pemerintahan demokratis di pengasingan. Beberapa tokoh yang menopangnya selama dua puluh enam tahun, termasuk Kim Gu dan Yi Dong-nyeong, dimakamkan di Taman Hyochang.
