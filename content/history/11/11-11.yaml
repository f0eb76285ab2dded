- id: 1434-public-sundials-installed
  year: 1434
  calendar: gregorian
  lunarDate: { year: 1434, month: 10, day: 2 }
  placeIds: [tour-126510]
  source:
    dataset: annals
    reference: wda_11610002_004
  texts:
    ko:
      title: 거리에 해시계를 놓다
      summary: 세종이 솥 모양의 해시계 앙부일구를 종묘 앞과 혜정교에 처음 설치했습니다. 글을 모르는 백성도 읽을 수 있도록 시각은 열두 띠 동물의 그림으로 표시했습니다.
    en:
      title: Seoul gets public sundials
      summary: King Sejong had bowl-shaped sundials set up for the first time in front of Jongmyo Shrine and beside a busy bridge. The hours were marked with zodiac animals, so that people who could not read could tell the time.
    ja:
      title: 街角に日時計を設置
      summary: 世宗が釜形の日時計を、宗廟の前と人通りの多い橋に初めて設置しました。文字を読めない人にも分かるよう、時刻は十二支の動物の絵で示されました。
    zh-Hans:
      title: 街头设置日晷
      summary: 世宗首次在宗庙前和人来人往的惠政桥旁设置锅形的仰釜日晷。时辰用生肖图案标示，不识字的百姓也能看懂。
    es:
      title: Seúl estrena relojes de sol públicos
      summary: El rey Sejong mandó instalar por primera vez relojes de sol en forma de cuenco ante el Santuario Jongmyo y junto a un puente concurrido. Las horas se marcaban con animales del zodiaco para que las entendiera quien no sabía leer.
    pt:
      title: Seul ganha relógios de sol públicos
      summary: O rei Sejong mandou instalar pela primeira vez relógios de sol em forma de tigela diante do Santuário Jongmyo e junto a uma ponte movimentada. As horas eram marcadas com animais do zodíaco para quem não sabia ler.
    vi:
      title: Đặt đồng hồ mặt trời công cộng
      summary: Vua Sejong lần đầu cho đặt đồng hồ mặt trời hình chảo trước Đền Jongmyo và bên một cây cầu đông người qua lại. Giờ được ghi bằng hình con giáp để người không biết chữ cũng xem được.
    th:
      title: ตั้งนาฬิกาแดดสาธารณะ
      summary: พระเจ้าเซจงให้ตั้งนาฬิกาแดดทรงชามหน้าศาลชงมโยและข้างสะพานที่มีผู้คนพลุกพล่านเป็นครั้งแรก ชั่วโมงแสดงด้วยรูปนักษัตรเพื่อให้คนอ่านหนังสือไม่ออกดูเวลาได้
    id:
      title: Jam matahari umum di Seoul
      summary: Raja Sejong untuk pertama kalinya memasang jam matahari berbentuk mangkuk di depan Kuil Jongmyo dan di dekat jembatan yang ramai. Jamnya ditandai gambar shio agar rakyat yang buta huruf pun dapat membacanya.
