- id: 1425-tiger-head-rain-rite
  year: 1425
  calendar: gregorian
  lunarDate: { year: 1425, month: 6, day: 19 }
  placeIds: [tour-126528]
  source:
    dataset: annals
    reference: wda_10706019_006
  texts:
    ko:
      title: 한강에 호랑이 머리를 넣어 비를 빌다
      summary: 가뭄이 들자 세종의 조정은 물속의 용을 깨워 비를 부르려고 호랑이 머리를 한강에 넣었습니다. 의식이 치러진 양화진은 지금의 절두산 절벽 아래에 있던 나루입니다.
    en:
      title: A tiger's head is sunk to bring rain
      summary: In a drought, King Sejong's officials sank a tiger's head in the Han River to rouse the rain dragon. The rite took place at Yanghwajin, the ferry landing below the cliff now called Jeoldusan.
    ja:
      title: 虎の頭を漢江に沈めて雨乞い
      summary: 日照りの中、世宗の朝廷は水中の竜を目覚めさせて雨を呼ぼうと、虎の頭を漢江に沈めました。儀式の場となった楊花津は、今の切頭山の崖下にあった渡し場です。
    zh-Hans:
      title: 沉虎头于汉江祈雨
      summary: 天旱之际，世宗的朝廷把虎头沉入汉江，想激起水中的龙来降雨。举行仪式的杨花津，是今天切头山崖下的旧渡口。
    es:
      title: Una cabeza de tigre para pedir lluvia
      summary: Durante una sequía, la corte del rey Sejong hundió una cabeza de tigre en el río Han para despertar al dragón de la lluvia. El rito tuvo lugar en Yanghwajin, el embarcadero al pie del risco hoy llamado Jeoldusan.
    pt:
      title: Uma cabeça de tigre para pedir chuva
      summary: Durante uma seca, a corte do rei Sejong afundou uma cabeça de tigre no rio Han para despertar o dragão da chuva. O rito ocorreu em Yanghwajin, o cais de balsas ao pé do penhasco hoje chamado Jeoldusan.
    vi:
      title: Thả đầu hổ xuống sông cầu mưa
      summary: Gặp hạn hán, triều đình vua Sejong thả đầu hổ xuống sông Hán để đánh thức rồng làm mưa. Nghi lễ diễn ra ở Yanghwajin, bến đò dưới vách đá nay gọi là Jeoldusan.
    th:
      title: ถ่วงหัวเสือขอฝน
      summary: ในยามแล้ง ราชสำนักพระเจ้าเซจงถ่วงหัวเสือลงแม่น้ำฮันเพื่อปลุกมังกรให้บันดาลฝน พิธีจัดที่ยังฮวาจิน ท่าเรือข้ามฟากใต้หน้าผาที่ปัจจุบันเรียกว่าชอลดูซัน
    id:
      title: Kepala harimau untuk memohon hujan
      summary: Saat kemarau, istana Raja Sejong menenggelamkan kepala harimau di Sungai Han untuk membangunkan naga hujan. Ritual itu digelar di Yanghwajin, dermaga di bawah tebing yang kini disebut Jeoldusan.
