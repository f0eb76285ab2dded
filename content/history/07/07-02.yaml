- id: 1683-sukjong-prays-for-rain
  year: 1683
  calendar: gregorian
  lunarDate: { year: 1683, month: 6, day: 8 }
  placeIds: [tour-126510]
  source:
    dataset: annals
    reference: wsa_10906008_001
  texts:
    ko:
      title: 숙종, 종묘에서 비를 빌다
      summary: 가뭄이 이어지자 숙종이 역대 왕의 신주를 모신 종묘에 나아가 몸소 기우제를 지냈습니다. 조선에서는 가뭄을 임금의 덕이 모자란 탓으로 여겨, 심할 때는 왕이 직접 나섰습니다.
    en:
      title: King Sukjong prays for rain
      summary: With fields parched, King Sukjong went in person to Jongmyo Shrine to ask his royal ancestors for rain. Drought was read as a judgment on the ruler's virtue, so in bad years he led the rites himself.
    ja:
      title: 粛宗、宗廟で雨を祈る
      summary: 日照りが続き、粛宗は歴代の王を祀る宗廟で自ら雨乞いを行いました。干ばつは王の不徳のせいとされ、深刻な年には王自身が祭儀に臨みました。
    zh-Hans:
      title: 肃宗在宗庙祈雨
      summary: 久旱不雨，肃宗亲赴供奉历代先王的宗庙祈雨。当时人们认为旱灾源于君主失德，灾情严重时国王便亲自主祭。
    es:
      title: El rey Sukjong pide lluvia
      summary: Con los campos resecos, el rey Sukjong acudió personalmente al Santuario Jongmyo a pedir lluvia a sus antepasados. La sequía se veía como un juicio sobre la virtud del rey, que en los peores años oficiaba en persona.
    pt:
      title: O rei Sukjong reza por chuva
      summary: Com os campos secos, o rei Sukjong foi em pessoa ao Santuário Jongmyo pedir chuva aos antepassados. A seca era vista como julgamento da virtude do rei, que nos piores anos conduzia os ritos pessoalmente.
    vi:
      title: Vua Sukjong cầu mưa
      summary: Đồng ruộng khô hạn, vua Sukjong đích thân đến Đền Jongmyo cầu tiên vương ban mưa. Hạn hán bị coi là do vua thiếu đức, nên năm nào nặng vua phải tự chủ tế.
    th:
      title: พระเจ้าซุกจงขอฝน
      summary: เมื่อไร่นาแห้งผาก พระเจ้าซุกจงเสด็จไปศาลชงมโยเพื่อขอฝนจากบูรพกษัตริย์ ภัยแล้งถือเป็นผลจากการที่กษัตริย์พร่องคุณธรรม ในปีที่รุนแรงจึงทรงประกอบพิธีเอง
    id:
      title: Raja Sukjong memohon hujan
      summary: Ketika sawah mengering, Raja Sukjong datang langsung ke Kuil Jongmyo untuk memohon hujan kepada leluhurnya. Kemarau dianggap teguran atas kebajikan raja, sehingga pada tahun terburuk ia memimpin upacara sendiri.
