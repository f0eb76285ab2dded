- id: 1452-hwang-hui-dies
  year: 1452
  calendar: gregorian
  lunarDate: { year: 1452, month: 2, day: 8 }
  placeIds: [tour-126510, tour-126397]
  source:
    dataset: annals
    reference: wea_10202008_001
  texts:
    ko:
      title: 황희 정승 별세
      summary: 세종 아래에서 18년 동안 영의정을 지낸 황희가 세상을 떠났고, 그 위패는 종묘 공신당에 모셔졌습니다. 남원 광한루는 그가 유배 시절에 지은 누각에서 비롯되었습니다.
    en:
      title: Chief minister Hwang Hui dies
      summary: Hwang Hui, King Sejong's chief minister for eighteen years, died and was honoured with a tablet among the meritorious subjects at Jongmyo Shrine. Gwanghallu in Namwon began as a pavilion he built during an earlier spell in exile.
    ja:
      title: 名宰相の黄喜が死去
      summary: 世宗のもとで18年間領議政を務めた黄喜が亡くなり、位牌は宗廟の功臣堂にまつられました。南原の広寒楼は、彼が流刑の時期に建てた楼閣に始まります。
    zh-Hans:
      title: 名相黄喜逝世
      summary: 在世宗朝担任领议政十八年的黄喜去世，牌位供入宗庙功臣堂。南原的广寒楼就起源于他流放期间修建的楼阁。
    es:
      title: Muere el primer ministro Hwang Hui
      summary: Hwang Hui, primer ministro del rey Sejong durante dieciocho años, murió y recibió una tablilla entre los súbditos ilustres del Santuario Jongmyo. Gwanghallu, en Namwon, nació como un pabellón que construyó durante un destierro.
    pt:
      title: Morre o primeiro-ministro Hwang Hui
      summary: Hwang Hui, primeiro-ministro do rei Sejong por dezoito anos, morreu e ganhou uma tabuleta entre os súditos ilustres do Santuário Jongmyo. Gwanghallu, em Namwon, nasceu como um pavilhão que ele construiu durante um exílio.
    vi:
      title: Tể tướng Hwang Hui qua đời
      summary: Hwang Hui, tể tướng của vua Sejong suốt mười tám năm, qua đời và được đặt bài vị trong nhà thờ công thần ở Đền Jongmyo. Lầu Gwanghallu ở Namwon khởi nguồn từ ngôi lầu ông dựng khi bị lưu đày.
    th:
      title: อัครเสนาบดีฮวังฮีถึงแก่อสัญกรรม
      summary: ฮวังฮี อัครเสนาบดีของพระเจ้าเซจงนานสิบแปดปี ถึงแก่อสัญกรรม และได้ตั้งป้ายวิญญาณในหอขุนนางผู้มีความชอบที่ศาลเจ้าชงมโย ศาลาควังฮัลลูในนัมวอนมีที่มาจากศาลาที่เขาสร้างคราวถูกเนรเทศ
    id:
      title: Perdana Menteri Hwang Hui wafat
      summary: Hwang Hui, perdana menteri Raja Sejong selama delapan belas tahun, wafat dan dihormati dengan papan arwah di antara abdi berjasa di Kuil Jongmyo. Gwanghallu di Namwon berawal dari paviliun yang ia bangun semasa pengasingan.
