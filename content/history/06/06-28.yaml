- id: 1950-seoul-falls
  year: 1950
  calendar: gregorian
  placeIds: [tour-130431]
  source:
    dataset: kowiki-article
    reference: 제1차 서울 전투
  texts:
    ko:
      title: 서울 함락과 한강 다리 폭파
      summary: 전쟁 사흘 만에 북한군이 서울에 들어왔고, 국군이 새벽에 예고 없이 한강 인도교를 폭파해 다리 위의 많은 사람이 숨졌습니다. 시민 대부분이 석 달 동안 점령지에 남겨진 이 시기를 용산의 전쟁기념관이 다룹니다.
    en:
      title: Seoul falls and the Han bridge is blown
      summary: Three days into the war North Korean troops entered Seoul, and the South's army blew up the Han River road bridge without warning, killing many who were crossing. The War Memorial in Yongsan covers the three months of occupation that followed.
    ja:
      title: ソウル陥落と漢江の橋の爆破
      summary: 開戦から3日で北朝鮮軍がソウルに入り、韓国軍は予告なく漢江の人道橋を爆破して、渡っていた多くの人が亡くなりました。その後3か月続いた占領の時期は、龍山の戦争記念館で紹介されています。
    zh-Hans:
      title: 首尔失守与汉江大桥被炸
      summary: 开战仅三天，朝鲜人民军便进入首尔，韩国军队未经预警炸毁汉江人道桥，桥上许多人丧生。龙山的战争纪念馆介绍了此后三个月的占领时期。
    es:
      title: Cae Seúl y vuelan el puente del Han
      summary: A los tres días de guerra, las tropas norcoreanas entraron en Seúl, y el ejército del Sur voló sin aviso el puente del río Han, matando a muchos que lo cruzaban. El Memorial de la Guerra de Yongsan trata los tres meses de ocupación siguientes.
    pt:
      title: Seul cai e a ponte do Han é explodida
      summary: Com três dias de guerra, tropas norte-coreanas entraram em Seul, e o exército do Sul explodiu sem aviso a ponte do rio Han, matando muitos que a cruzavam. O Memorial da Guerra, em Yongsan, aborda os três meses de ocupação seguintes.
    vi:
      title: Seoul thất thủ và cầu sông Hàn bị phá
      summary: Ba ngày sau khi khai chiến, quân miền Bắc tiến vào Seoul, còn quân miền Nam cho nổ cầu sông Hàn không báo trước, khiến nhiều người đang qua cầu thiệt mạng. Nhà tưởng niệm Chiến tranh ở Yongsan trình bày ba tháng chiếm đóng sau đó.
    th:
      title: โซลแตกและสะพานแม่น้ำฮันถูกระเบิด
      summary: สามวันหลังสงครามเริ่ม ทหารเกาหลีเหนือเข้าสู่โซล และกองทัพฝ่ายใต้ระเบิดสะพานข้ามแม่น้ำฮันโดยไม่เตือน ทำให้ผู้ที่กำลังข้ามเสียชีวิตจำนวนมาก อนุสรณ์สถานสงครามที่ยงซันเล่าถึงการยึดครองสามเดือนต่อจากนั้น
    id:
      title: Seoul jatuh dan jembatan Han diledakkan
      summary: Tiga hari setelah perang pecah, pasukan Korea Utara memasuki Seoul, dan tentara Selatan meledakkan jembatan Sungai Han tanpa peringatan sehingga banyak penyeberang tewas. Memorial Perang di Yongsan mengulas tiga bulan pendudukan sesudahnya.
