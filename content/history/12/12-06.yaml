- id: 1995-bulguksa-and-seokguram-inscribed
  year: 1995
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126166, tour-126216]
  source:
    dataset: tourapi
    reference: '126166'
  texts:
    ko:
      title: 석굴암과 불국사, 세계유산이 되다
      summary: '8세기 신라 불교 예술의 정수인 석굴암과 불국사가 유네스코 세계유산에 올랐습니다. 같은 회의에서 등재된 종묘, 해인사 장경판전과 함께 한국의 첫 세계유산이 되었습니다.'
    en:
      title: Seokguram and Bulguksa become World Heritage
      summary: UNESCO listed the grotto and temple that represent the height of eighth-century Silla Buddhist art. With Jongmyo Shrine and Haeinsa's woodblock halls, inscribed at the same session, they were Korea's first World Heritage sites.
    ja:
      title: 石窟庵と仏国寺が世界遺産に
      summary: '8世紀の新羅仏教美術の頂点とされる石窟庵と仏国寺が、世界遺産に登録されました。同じ会議で登録された宗廟、海印寺の蔵経板殿とともに、韓国初の世界遺産です。'
    zh-Hans:
      title: 石窟庵和佛国寺列入世界遗产
      summary: 代表8世纪新罗佛教艺术巅峰的石窟庵和佛国寺被列入世界遗产。它们与同届入选的宗庙、海印寺藏经板殿同为韩国首批世界遗产。
    es:
      title: Seokguram y Bulguksa, Patrimonio Mundial
      summary: La Unesco inscribió la gruta y el templo, cumbre del arte budista de Silla del siglo octavo. Con el Santuario Jongmyo y los depósitos de planchas de Haeinsa, inscritos en la misma sesión, fueron los primeros sitios coreanos del Patrimonio Mundial.
    pt:
      title: Seokguram e Bulguksa viram Patrimônio Mundial
      summary: A Unesco inscreveu a gruta e o templo, auge da arte budista de Silla no século oitavo. Com o Santuário Jongmyo e os depósitos de matrizes de Haeinsa, inscritos na mesma sessão, foram os primeiros sítios coreanos do Patrimônio Mundial.
    vi:
      title: Seokguram và Bulguksa thành Di sản Thế giới
      summary: UNESCO ghi danh hang và chùa, đỉnh cao nghệ thuật Phật giáo Silla thế kỷ 8. Cùng Đền Jongmyo và kho mộc bản Haeinsa được ghi danh trong cùng kỳ họp, đây là những Di sản Thế giới đầu tiên của Hàn Quốc.
    th:
      title: ซอกกูรัมและพุลกุกซาเป็นมรดกโลก
      summary: ยูเนสโกขึ้นทะเบียนถ้ำและวัดอันเป็นสุดยอดพุทธศิลป์ชิลลาในคริสต์ศตวรรษที่ 8 นับเป็นมรดกโลกชุดแรกของเกาหลีพร้อมกับศาลชงมโยและหอแม่พิมพ์วัดแฮอินซาซึ่งขึ้นทะเบียนในการประชุมคราวเดียวกัน
    id:
      title: Seokguram dan Bulguksa menjadi Warisan Dunia
      summary: UNESCO menetapkan gua dan kuil puncak seni Buddha Silla abad kedelapan ini. Bersama Kuil Jongmyo dan gudang cetakan kayu Haeinsa yang ditetapkan dalam sidang yang sama, inilah Warisan Dunia pertama Korea.
