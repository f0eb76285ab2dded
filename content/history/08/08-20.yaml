- id: 1446-queen-soheon-buried
  year: 1446
  calendar: gregorian
  lunarDate: { year: 1446, month: 7, day: 19 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wda_12807019_001
  texts:
    ko:
      title: 소헌왕후를 장사 지내다
      summary: 세종이 왕비 소헌왕후를 장사 지내며 능 안에 자신이 묻힐 방을 나란히 마련했습니다. 조선 왕릉 최초의 합장릉인 이 영릉은 1469년 지금의 여주로 옮겨졌습니다.
    en:
      title: King Sejong buries his queen
      summary: Queen Soheon was laid in a tomb where King Sejong had a second chamber prepared for himself. Yeongneung, the first Joseon royal grave with a couple under one mound, was moved to Yeoju in 1469.
    ja:
      title: 昭憲王后が葬られる
      summary: 世宗は王妃の昭憲王后を葬り、陵の中に自らの石室も並べて用意しました。朝鮮王陵で初の合葬陵であるこの英陵は、1469年に驪州へ移されました。
    zh-Hans:
      title: 昭宪王后下葬
      summary: 世宗安葬了昭宪王后，并在陵中为自己预留了墓室。这座英陵是朝鲜王陵中第一座合葬陵，1469年迁至骊州。
    es:
      title: El rey Sejong entierra a su reina
      summary: La reina Soheon fue sepultada en una tumba donde el rey Sejong reservó otra cámara para sí. Yeongneung, la primera tumba real de Joseon con ambos esposos bajo un túmulo, se trasladó a Yeoju en 1469.
    pt:
      title: O rei Sejong sepulta sua rainha
      summary: A rainha Soheon foi sepultada num túmulo onde o rei Sejong reservou outra câmara para si. Yeongneung, o primeiro túmulo real de Joseon com o casal sob um só monte, foi levado para Yeoju em 1469.
    vi:
      title: Vua Sejong an táng vương hậu
      summary: Vương hậu Soheon được an táng trong lăng mà vua Sejong đã dành sẵn một gian cho mình. Yeongneung, lăng hợp táng đầu tiên của Joseon, được dời về Yeoju năm 1469.
    th:
      title: พระเจ้าเซจงฝังพระศพพระมเหสี
      summary: พระมเหสีโซฮอนได้รับการฝังในสุสานที่พระเจ้าเซจงเตรียมอีกห้องไว้ให้พระองค์เอง ยองนึงเป็นสุสานหลวงฝังร่วมแห่งแรกของโชซอน และย้ายไปยอจูใน ค.ศ. 1469
    id:
      title: Raja Sejong memakamkan permaisurinya
      summary: Ratu Soheon dimakamkan di tempat Raja Sejong menyiapkan satu bilik lagi untuk dirinya. Yeongneung, makam kerajaan Joseon pertama dengan pasangan dalam satu gundukan, dipindahkan ke Yeoju pada 1469.
