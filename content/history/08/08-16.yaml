- id: 1653-hamel-shipwreck
  year: 1653
  calendar: gregorian
  placeIds: [tour-127861]
  source:
    dataset: kowiki-day-page
    reference: '08-16'
  texts:
    ko:
      title: 하멜 일행, 제주에 표착하다
      summary: 네덜란드 상선이 폭풍에 부서져 헨드릭 하멜 등 서른여섯 명이 제주 해안에 닿았습니다. 열세 해 뒤 탈출해 조선을 유럽에 알린 그를 기리는 비가 산방산 아래에 있습니다.
    en:
      title: Hendrick Hamel is shipwrecked on Jeju
      summary: A storm wrecked a Dutch ship on Jeju, leaving Hendrick Hamel and thirty-five others ashore. A monument below Sanbangsan recalls the man who escaped thirteen years later and gave Europe its first detailed account of Korea.
    ja:
      title: ハメル一行が済州島に漂着
      summary: オランダ船が嵐で難破し、ヘンドリック・ハメルら三十六人が済州島に漂着しました。十三年後に脱出して朝鮮を初めて詳しく欧州に紹介した彼の記念碑が、山房山のふもとにあります。
    zh-Hans:
      title: 哈梅尔漂流到济州
      summary: 一艘荷兰商船遇风暴失事，哈梅尔等三十六人漂到济州岛。他十三年后逃离并首次向欧洲详细介绍了朝鲜，山房山下立有他的纪念碑。
    es:
      title: Hendrick Hamel naufraga en Jeju
      summary: Una tormenta hundió un barco neerlandés y dejó en Jeju a Hendrick Hamel y otros treinta y cinco hombres. Un monumento bajo el Sanbangsan recuerda a quien huyó trece años después y dio a Europa la primera descripción detallada de Corea.
    pt:
      title: Hendrick Hamel naufraga em Jeju
      summary: Uma tempestade destruiu um navio holandês e deixou em Jeju Hendrick Hamel e outros trinta e cinco homens. Um monumento ao pé do Sanbangsan lembra quem fugiu treze anos depois e deu à Europa o primeiro relato detalhado sobre a Coreia.
    vi:
      title: Hendrick Hamel đắm tàu ở Jeju
      summary: Bão đánh đắm một tàu Hà Lan, đưa Hendrick Hamel và ba mươi lăm người dạt vào Jeju. Đài kỷ niệm dưới núi Sanbangsan nhắc về người trốn thoát mười ba năm sau và mang đến cho châu Âu bản tường thuật chi tiết đầu tiên về Joseon.
    th:
      title: เฮนดริก ฮาเมิล เรือแตกที่เชจู
      summary: พายุซัดเรือดัตช์อับปาง เฮนดริก ฮาเมิลและอีกสามสิบห้าคนขึ้นฝั่งเชจู อนุสาวรีย์เชิงเขาซันบังซันรำลึกถึงชายผู้หนีไปได้ในสิบสามปีต่อมาและทำให้ยุโรปรู้จักเกาหลีอย่างละเอียดเป็นครั้งแรก
    id:
      title: Hendrick Hamel terdampar di Jeju
      summary: Badai mengaramkan kapal Belanda dan mendamparkan Hendrick Hamel serta tiga puluh lima orang lainnya di Jeju. Tugu di kaki Sanbangsan mengenang ia yang lolos tiga belas tahun kemudian dan memberi Eropa catatan terperinci pertama tentang Korea.
