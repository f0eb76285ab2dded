- id: 1469-sejong-tomb-opened
  year: 1469
  calendar: gregorian
  lunarDate: { year: 1469, month: 2, day: 30 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wha_10102030_001
  texts:
    ko:
      title: 세종의 능을 옮기다
      summary: 터가 좋지 않다는 세종의 능을 옮기려고 무덤을 열어 보니 물기가 없고 관과 옷이 새것 같았습니다. 왕과 소헌왕후는 그해 봄 여주로 옮겨져 지금의 영릉에 함께 묻혔습니다.
    en:
      title: King Sejong's tomb is opened
      summary: Officials opened King Sejong's tomb, thought to lie on unlucky ground, and found the chamber dry and the coffin and robes like new. That spring he and Queen Soheon were moved to Yeoju, where they share the mound at Yeongneung.
    ja:
      title: 世宗の陵を移す
      summary: 地相がよくないとされた世宗の陵を移すために開くと、中に水気はなく、棺も衣も新品のようでした。王と昭憲王后はその春に驪州へ移され、現在の英陵にともに葬られました。
    zh-Hans:
      title: 世宗陵迁葬
      summary: 为迁走被认为风水不佳的世宗陵，官员开启墓室，发现里面毫无水汽，棺木和衣物如新。当年春天，世宗与昭宪王后被迁往骊州，合葬于今天的英陵。
    es:
      title: Se abre la tumba de Sejong
      summary: Al abrir la tumba del rey Sejong, que se creía en terreno infausto, se halló la cámara seca y el féretro y las ropas como nuevos. Esa primavera él y la reina Soheon fueron trasladados a Yeoju, donde comparten el túmulo de Yeongneung.
    pt:
      title: A tumba de Sejong é aberta
      summary: Ao abrir a tumba do rei Sejong, tida como mal situada, oficiais acharam a câmara seca e o caixão e as vestes como novos. Naquela primavera, ele e a rainha Soheon foram levados a Yeoju, onde dividem o túmulo de Yeongneung.
    vi:
      title: Mở lăng vua Sejong
      summary: Khi mở lăng vua Sejong vì cho là đất xấu, các quan thấy huyệt khô ráo, quan tài và y phục còn như mới. Mùa xuân ấy, vua và Vương hậu Soheon được dời về Yeoju, hợp táng tại lăng Yeongneung.
    th:
      title: เปิดสุสานพระเจ้าเซจง
      summary: ขุนนางเปิดสุสานพระเจ้าเซจงซึ่งเชื่อว่าทำเลไม่เป็นมงคล และพบว่าภายในแห้งสนิท หีบพระศพกับฉลองพระองค์ยังเหมือนใหม่ ฤดูใบไม้ผลินั้นพระศพของพระองค์และพระมเหสีโซฮอนถูกย้ายไปฝังร่วมกันที่ยองนึงในยอจู
    id:
      title: Makam Raja Sejong dibuka
      summary: Para pejabat membuka makam Raja Sejong, yang dianggap terletak di tanah sial, dan mendapati ruangnya kering serta peti dan jubahnya seperti baru. Musim semi itu ia dan Ratu Soheon dipindahkan ke Yeoju, ke satu gundukan di Yeongneung.
