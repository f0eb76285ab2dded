- id: 2025-bangucheon-petroglyphs-inscribed
  year: 2025
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-128184, tour-128191]
  source:
    dataset: tourapi
    reference: '128184'
  texts:
    ko:
      title: 반구천의 암각화, 세계유산이 되다
      summary: 울산 반구천을 따라 약 3킬로미터에 걸친 바위그림 유적이 유네스코 세계유산에 올랐습니다. 고래 사냥을 새긴 반구대 암각화와 신라의 글이 남은 천전리 바위가 함께 등재되었습니다.
    en:
      title: Bangucheon petroglyphs become World Heritage
      summary: UNESCO listed the rock art along three kilometres of the Bangucheon stream in Ulsan. The property joins the prehistoric whale hunts of Bangudae with the Cheonjeon-ri rock, which also bears writing from the Silla kingdom.
    ja:
      title: 盤亀川の岩刻画が世界遺産に
      summary: 蔚山の盤亀川沿い約3キロに及ぶ岩絵の遺跡が、ユネスコの世界遺産に登録されました。先史時代の捕鯨を刻んだ盤亀台の岩刻画と、新羅の銘文が残る川前里の岩からなります。
    zh-Hans:
      title: 盘龟川岩刻画列入世界遗产
      summary: 蔚山盘龟川沿岸约三公里的岩画遗址被列入世界遗产名录。其中包括刻有史前捕鲸场面的盘龟台岩刻画，以及留有新罗铭文的川前里岩壁。
    es:
      title: Los petroglifos de Bangucheon, Patrimonio Mundial
      summary: La Unesco inscribió el arte rupestre de tres kilómetros del arroyo Bangucheon, en Ulsan. El sitio reúne las cacerías prehistóricas de ballenas de Bangudae y la roca de Cheonjeon-ri, con inscripciones del reino de Silla.
    pt:
      title: Petróglifos de Bangucheon viram Patrimônio Mundial
      summary: A Unesco inscreveu a arte rupestre de três quilômetros do riacho Bangucheon, em Ulsan. O sítio reúne as caçadas pré-históricas de baleias de Bangudae e a rocha de Cheonjeon-ri, com inscrições do reino de Silla.
    vi:
      title: Tranh khắc đá Bangucheon thành Di sản Thế giới
      summary: UNESCO ghi danh các bức khắc đá dọc ba kilômét suối Bangucheon ở Ulsan. Di sản gồm cảnh săn cá voi thời tiền sử ở Bangudae và vách đá Cheonjeon-ri còn lưu văn tự thời Silla.
    th:
      title: ภาพสลักหินพันกูชอนเป็นมรดกโลก
      summary: ยูเนสโกขึ้นทะเบียนภาพสลักหินตลอดสามกิโลเมตรริมลำน้ำพันกูชอนในอุลซัน ประกอบด้วยภาพล่าวาฬยุคก่อนประวัติศาสตร์ที่พันกูแดและผาชอนจอนรีซึ่งมีจารึกสมัยชิลลา
    id:
      title: Petroglif Bangucheon menjadi Warisan Dunia
      summary: UNESCO menetapkan seni cadas sepanjang tiga kilometer Sungai Bangucheon di Ulsan. Situs ini mencakup adegan perburuan paus zaman prasejarah di Bangudae dan batu Cheonjeon-ri yang memuat tulisan zaman Silla.
