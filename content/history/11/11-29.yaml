- id: 1994-seoul-time-capsule
  year: 1994
  calendar: gregorian
  placeIds: [tour-126747]
  source:
    dataset: tourapi
    reference: '229910'
  texts:
    ko:
      title: 서울 천년 타임캡슐을 묻다
      summary: 서울이 도읍이 된 지 육백 년을 맞아 당시의 생활을 보여 주는 물건 육백 점을 종 모양 캡슐에 담아 묻었습니다. 남산골 한옥마을에 있는 이 캡슐은 2394년 같은 날 열립니다.
    en:
      title: Seoul buries a time capsule
      summary: To mark six centuries as the capital, Seoul buried six hundred items of everyday life in a capsule shaped like a bell. It lies in the grounds of Namsangol Hanok Village, to be opened on this day in 2394.
    ja:
      title: ソウル千年タイムカプセルを埋設
      summary: 都となって六百年を記念し、ソウルは暮らしの品六百点を鐘形のカプセルに納めて埋めました。南山コル韓屋村にあり、2394年の同じ日に開かれます。
    zh-Hans:
      title: 首尔埋下千年时间胶囊
      summary: 为纪念定都六百年，首尔把六百件生活物品装入钟形容器埋入地下。它位于南山谷韩屋村，将在2394年的同一天开启。
    es:
      title: Seúl entierra una cápsula del tiempo
      summary: Por sus seis siglos como capital, Seúl enterró seiscientos objetos cotidianos en una cápsula con forma de campana. Está en la aldea hanok de Namsangol y se abrirá este mismo día de 2394.
    pt:
      title: Seul enterra uma cápsula do tempo
      summary: Pelos seis séculos como capital, Seul enterrou seiscentos objetos cotidianos numa cápsula em forma de sino. Ela fica na vila hanok de Namsangol e será aberta neste mesmo dia de 2394.
    vi:
      title: Seoul chôn hộp thời gian
      summary: Kỷ niệm sáu thế kỷ là kinh đô, Seoul chôn sáu trăm vật dụng đời thường trong chiếc hộp hình chuông. Hộp nằm ở khuôn viên làng hanok Namsangol và sẽ mở đúng ngày này năm 2394.
    th:
      title: โซลฝังแคปซูลเวลา
      summary: ในวาระหกร้อยปีแห่งการเป็นเมืองหลวง โซลฝังของใช้ในชีวิตประจำวันหกร้อยชิ้นในแคปซูลรูประฆัง แคปซูลอยู่ในหมู่บ้านฮันอกนัมซันกลและจะเปิดในวันเดียวกันของ ค.ศ. 2394
    id:
      title: Seoul mengubur kapsul waktu
      summary: Menandai enam abad sebagai ibu kota, Seoul mengubur enam ratus benda sehari-hari dalam kapsul berbentuk lonceng. Kapsul di Desa Hanok Namsangol itu akan dibuka pada tanggal ini tahun 2394.
