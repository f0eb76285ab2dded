- id: 1960-april-revolution
  year: 1960
  calendar: gregorian
  placeIds: [tour-126524]
  source:
    dataset: wikidata
    reference: Q489416
  texts:
    ko:
      title: '4·19 혁명'
      summary: 부정 선거에 항의하는 학생과 시민이 전국에서 거리로 나섰고, 경찰의 발포로 하루 동안 100명 넘게 숨졌습니다. 일주일 뒤 이승만 정권을 끝낸 이 혁명의 희생자들은 북한산 아래 국립4·19민주묘지에 잠들어 있습니다.
    en:
      title: The April Revolution
      summary: Students and citizens across the country marched against a rigged election, and police gunfire killed more than a hundred in one day. The dead of the revolution, which ended Syngman Rhee's rule a week later, rest in the April 19 National Cemetery.
    ja:
      title: 四月革命
      summary: 不正選挙に抗議する学生と市民が全国で街頭に出て、警察の発砲により一日で100人以上が亡くなりました。1週間後に李承晩政権を終わらせたこの革命の犠牲者は、国立4・19民主墓地に眠っています。
    zh-Hans:
      title: 四一九革命
      summary: 全国各地的学生和市民上街抗议选举舞弊，警察开枪，一天之内造成一百多人死亡。这场革命在一周后终结了李承晚政权，遇难者安息在国立四一九民主墓地。
    es:
      title: La Revolución de Abril
      summary: Estudiantes y ciudadanos marcharon en todo el país contra unas elecciones amañadas, y la policía mató a más de cien en un día. Los caídos de esta revolución, que una semana después acabó con el gobierno de Syngman Rhee, descansan en el Cementerio Nacional del 19 de Abril.
    pt:
      title: A Revolução de Abril
      summary: Estudantes e cidadãos marcharam em todo o país contra uma eleição fraudada, e a polícia matou mais de cem num só dia. Os mortos da revolução, que uma semana depois encerrou o governo de Syngman Rhee, repousam no Cemitério Nacional 19 de Abril.
    vi:
      title: Cách mạng Tháng Tư
      summary: Sinh viên và người dân cả nước xuống đường phản đối bầu cử gian lận, và cảnh sát bắn chết hơn một trăm người trong một ngày. Những người ngã xuống trong cuộc cách mạng lật đổ Syngman Rhee một tuần sau đó yên nghỉ tại Nghĩa trang Quốc gia 19 tháng 4.
    th:
      title: การปฏิวัติเดือนเมษายน
      summary: นักศึกษาและประชาชนทั่วประเทศเดินขบวนต้านการโกงเลือกตั้ง และตำรวจยิงผู้คนเสียชีวิตกว่าร้อยในวันเดียว ผู้เสียชีวิตในการปฏิวัติที่ยุติอำนาจของอีซึงมันในสัปดาห์ต่อมาพักอยู่ที่สุสานแห่งชาติ 19 เมษายน
    id:
      title: Revolusi April
      summary: Mahasiswa dan warga di seluruh negeri berunjuk rasa menentang pemilu curang, dan tembakan polisi menewaskan lebih dari seratus orang dalam sehari. Korban revolusi yang sepekan kemudian mengakhiri kekuasaan Syngman Rhee ini dimakamkan di Taman Makam Nasional 19 April.
