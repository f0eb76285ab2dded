- id: 1392-founding-of-joseon
  year: 1392
  calendar: gregorian
  lunarDate: { year: 1392, month: 7, day: 17 }
  placeIds: [tour-147656, tour-125545]
  source:
    dataset: annals
    reference: waa_10107017_001
  texts:
    ko:
      title: 태조 이성계, 왕위에 오르다
      summary: 이성계가 개경 수창궁에서 즉위하여 오백 년 넘게 이어질 조선 왕조를 열었습니다. 전주 경기전에는 그의 어진이 모셔져 있고, 그의 능은 구리 동구릉에 있습니다.
    en:
      title: The Joseon dynasty is founded
      summary: General Yi Seong-gye took the throne in Gaegyeong, beginning a dynasty that would last more than five centuries. His portrait is enshrined at Gyeonggijeon in Jeonju, and his tomb is the oldest at Donggureung.
    ja:
      title: 朝鮮王朝の建国
      summary: 将軍の李成桂が開京で即位し、五百年以上続く王朝を開きました。その肖像は全州の慶基殿に祀られ、陵は東九陵で最も古いものです。
    zh-Hans:
      title: 朝鲜王朝建立
      summary: 将军李成桂在开京即位，开创了延续五百多年的王朝。他的御真供奉在全州庆基殿，陵墓则是东九陵中最古老的一座。
    es:
      title: Se funda la dinastía Joseon
      summary: El general Yi Seong-gye subió al trono en Gaegyeong e inició una dinastía de más de cinco siglos. Su retrato se venera en Gyeonggijeon, en Jeonju, y su tumba es la más antigua de Donggureung.
    pt:
      title: É fundada a dinastia Joseon
      summary: O general Yi Seong-gye subiu ao trono em Gaegyeong e iniciou uma dinastia de mais de cinco séculos. Seu retrato é venerado em Gyeonggijeon, em Jeonju, e seu túmulo é o mais antigo de Donggureung.
    vi:
      title: Triều Joseon ra đời
      summary: Tướng Yi Seong-gye lên ngôi ở Gaegyeong, mở ra triều đại kéo dài hơn năm thế kỷ. Chân dung ông được thờ tại Gyeonggijeon ở Jeonju, còn lăng ông là lăng cổ nhất ở Donggureung.
    th:
      title: สถาปนาราชวงศ์โชซอน
      summary: แม่ทัพอีซองกเยขึ้นครองราชย์ที่แคกยอง เริ่มราชวงศ์ที่ยืนยาวกว่าห้าร้อยปี พระบรมสาทิสลักษณ์ประดิษฐานที่คยองกีจอนในชอนจู ส่วนสุสานของพระองค์เก่าแก่ที่สุดในทงกูรึง
    id:
      title: Dinasti Joseon berdiri
      summary: Jenderal Yi Seong-gye naik takhta di Gaegyeong, mengawali dinasti yang bertahan lebih dari lima abad. Potretnya disemayamkan di Gyeonggijeon, Jeonju, dan makamnya adalah yang tertua di Donggureung.
