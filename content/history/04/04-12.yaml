- id: 1623-injo-coup
  year: 1623
  calendar: gregorian
  lunarDate: { year: 1623, month: 3, day: 13 }
  placeIds: [tour-126509, tour-127642]
  source:
    dataset: annals
    reference: wpa_10103013_001
  texts:
    ko:
      title: 인조반정
      summary: 밤사이 창덕궁을 장악한 서인 세력이 광해군을 몰아내고 그의 조카를 왕으로 세웠습니다. 인조는 대비가 갇혀 지내던 지금의 덕수궁에서 즉위했고, 즉조당이라는 이름이 그 일을 전합니다.
    en:
      title: A coup puts Injo on the throne
      summary: Officials who had seized Changdeokgung Palace overnight deposed Gwanghaegun and made his nephew king. Injo was enthroned at today's Deoksugung, where the queen dowager had been confined, and the name of Jeukjodang, the Hall of Accession, recalls the day.
    ja:
      title: 仁祖反正
      summary: 夜のうちに昌徳宮を制圧した一派が光海君を廃し、その甥を王に立てました。仁祖は大妃が幽閉されていた現在の徳寿宮で即位し、即阼堂という名がその出来事を伝えています。
    zh-Hans:
      title: 仁祖反正
      summary: 连夜控制昌德宫的大臣们废黜光海君，拥立他的侄子为王。仁祖在大妃被幽禁的今德寿宫即位，即阼堂这个名字就是为纪念此事。
    es:
      title: Un golpe lleva a Injo al trono
      summary: Los funcionarios que habían tomado de noche el Palacio Changdeokgung depusieron a Gwanghaegun y coronaron a su sobrino. Injo fue entronizado en el actual Deoksugung, donde estaba recluida la reina viuda, y lo recuerda el nombre de Jeukjodang, la Sala de la Entronización.
    pt:
      title: Um golpe leva Injo ao trono
      summary: Oficiais que haviam tomado o Palácio Changdeokgung durante a noite depuseram Gwanghaegun e coroaram seu sobrinho. Injo foi entronizado no atual Deoksugung, onde a rainha viúva estava confinada, como lembra o nome de Jeukjodang, o Salão da Entronização.
    vi:
      title: Chính biến đưa Injo lên ngôi
      summary: Nhóm quan lại chiếm Cung điện Changdeokgung trong đêm đã phế Gwanghaegun và lập cháu ông làm vua. Injo lên ngôi tại Deoksugung ngày nay, nơi đại phi bị giam lỏng, và tên điện Jeukjodang, nghĩa là điện lên ngôi, nhắc lại sự kiện ấy.
    th:
      title: รัฐประหารยกอินโจขึ้นครองราชย์
      summary: กลุ่มขุนนางที่ยึดพระราชวังชางด็อกกุงในตอนกลางคืนปลดควังแฮกุนและยกพระภาติยะขึ้นเป็นกษัตริย์ พระเจ้าอินโจขึ้นครองราชย์ที่ท็อกซูกุงในปัจจุบันซึ่งพระพันปีถูกกักบริเวณ และชื่อตำหนักชึกโจดังหรือหอขึ้นครองราชย์ก็มาจากเหตุนี้
    id:
      title: Kudeta menaikkan Injo ke takhta
      summary: Para pejabat yang merebut Istana Changdeokgung pada malam hari menggulingkan Gwanghaegun dan mengangkat keponakannya. Injo dinobatkan di Deoksugung sekarang, tempat ibu suri dikurung, dan nama Jeukjodang, Balai Penobatan, mengingatkan pada hari itu.
