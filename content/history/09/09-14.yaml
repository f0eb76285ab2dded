- id: 1779-jeongjo-visits-yeoju
  year: 1779
  calendar: gregorian
  lunarDate: { year: 1779, month: 8, day: 5 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wva_10308005_001
  texts:
    ko:
      title: 정조, 여주 영릉을 참배하다
      summary: 정조가 서울에서 사흘 길을 가 여주에 있는 효종과 세종의 능에 절하고 주변을 살폈습니다. 효종이 세상을 떠난 지 120년이 되는 해를 기린 행차였습니다.
    en:
      title: Jeongjo visits the royal tombs in Yeoju
      summary: After three days on the road from Seoul, King Jeongjo bowed at the neighbouring tombs of Hyojong and Sejong and inspected their grounds. The journey marked 120 years since the death of King Hyojong.
    ja:
      title: 正祖、驪州の王陵に参拝
      summary: 正祖がソウルから三日かけて驪州に着き、隣り合う孝宗と世宗の陵に参拝し、陵域を見て回りました。孝宗の没後120年を記念する行幸でした。
    zh-Hans:
      title: 正祖拜谒骊州王陵
      summary: 正祖从首尔行路三天抵达骊州，拜谒相邻的孝宗陵与世宗陵，并巡视了陵区。此行是为纪念孝宗去世120周年。
    es:
      title: Jeongjo visita las tumbas de Yeoju
      summary: Tras tres días de camino desde Seúl, el rey Jeongjo se inclinó ante las tumbas vecinas de Hyojong y Sejong e inspeccionó sus recintos. El viaje conmemoraba los 120 años de la muerte de Hyojong.
    pt:
      title: Jeongjo visita os túmulos de Yeoju
      summary: Após três dias de estrada desde Seul, o rei Jeongjo curvou-se diante dos túmulos vizinhos de Hyojong e Sejong e inspecionou seus recintos. A viagem marcava os 120 anos da morte de Hyojong.
    vi:
      title: Vua Jeongjo viếng lăng ở Yeoju
      summary: Sau ba ngày đường từ Seoul, vua Jeongjo bái yết hai lăng kề nhau của Hyojong và Sejong rồi xem xét khuôn viên lăng. Chuyến đi đánh dấu 120 năm ngày mất của vua Hyojong.
    th:
      title: พระเจ้าชองโจสักการะสุสานที่ยอจู
      summary: หลังเดินทางสามวันจากโซล พระเจ้าชองโจสักการะสุสานของพระเจ้าฮโยจงและพระเจ้าเซจงที่อยู่ติดกันและตรวจดูบริเวณโดยรอบ การเสด็จครั้งนี้รำลึก 120 ปีการสวรรคตของพระเจ้าฮโยจง
    id:
      title: Jeongjo berziarah ke Yeoju
      summary: Setelah tiga hari perjalanan dari Seoul, Raja Jeongjo bersujud di makam Hyojong dan Sejong yang bersebelahan lalu memeriksa kawasannya. Kunjungan itu menandai 120 tahun wafatnya Raja Hyojong.
