id: tour-126547
region: jeonbuk
lat: 35.4487
lng: 126.6498
address: 전북특별자치도 고창군 고창읍 고인돌공원길 74
importance: 3
category: history
placeType: tomb
designation: historic-site
era: prehistoric
worldHeritageId: 977
petPolicy: partial
closedWeekdays: [monday]
texts:
  ko:
    name: 고창 고인돌 유적
    description: 산기슭에 흩어진 바위들은 굴러 내려온 돌이 아니라 청동기 시대의 무덤입니다. 약 1.8킬로미터에 걸쳐 440여 기가 모여 있어, 한 구역으로는 한국에서 가장 큰 고인돌 무리이며 2000년 세계유산이 되었습니다. 몸을 낮춰 덮개돌 아래를 살펴보시기 바랍니다. 판돌 위에 탁자처럼 얹은 것, 짧은 받침돌로 바둑판처럼 괸 것, 땅에 바로 놓은 것이 구별됩니다. 비탈 위에는 돌을 떼어 낸 채석장이 남아 있고, 입구의 박물관은 그 돌을 옮긴 방법을 보여 줍니다.
  en:
    name: Gochang Dolmen Site
    description: The boulders along this hillside did not roll here; they are Bronze Age tombs. More than 440 lie within about 1.8 kilometres, the largest single cluster in Korea and a World Heritage Site since 2000. Crouch and look beneath the capstones. Some rest on upright slabs like tables, some on short supports like a traditional go board, and others directly on the ground. The quarry survives on the slope above, and the museum at the entrance shows how such stones were moved.
  ja:
    name: 高敞支石墓遺跡
    description: 山裾に散らばる岩は転がり落ちてきたものではなく、青銅器時代の墓です。約1.8キロメートルの間に440基余りが集まり、一つの区域としては韓国最大の支石墓群で、2000年に世界遺産になりました。かがんで上石の下をのぞいてみてください。板石に載せた卓子式、短い支えで持ち上げた碁盤式、地面に直接置いたものが見分けられます。斜面の上には石を切り出した跡が残り、入り口の博物館では巨石を運んだ方法を紹介しています。
  zh-Hans:
    name: 高敞支石墓遗址
    description: 山脚下散落的巨石并非自然滚落，而是青铜时代的坟墓。约1.8公里的范围内聚集着440多座，是韩国单一区域内最大的支石墓群，2000年列入世界遗产。请俯身看看盖石下面：有的架在竖立的石板上，像一张桌子；有的垫着短石，像带脚的围棋盘；还有的直接放在地面。上方山坡保留着当年的采石场，入口处的博物馆则展示了古人搬运巨石的方法。
  es:
    name: Dólmenes de Gochang
    description: 'Las rocas de esta ladera no llegaron rodando: son tumbas de la Edad del Bronce. Hay más de 440 en unos 1,8 kilómetros, el mayor conjunto de Corea en una sola zona y Patrimonio Mundial desde 2000. Agáchese y mire bajo las cubiertas. Unas descansan sobre losas verticales, como mesas; otras, sobre apoyos cortos, como un tablero tradicional de go, y otras, directamente en el suelo. La cantera se conserva ladera arriba, y el museo de la entrada muestra cómo se movían estas piedras.'
  pt:
    name: Dólmens de Gochang
    description: 'As rochas desta encosta não vieram rolando: são túmulos da Idade do Bronze. Há mais de 440 em cerca de 1,8 quilômetro, o maior conjunto da Coreia em uma só área e Patrimônio Mundial desde 2000. Abaixe-se e olhe sob as pedras de cobertura. Algumas repousam em lajes verticais, como mesas; outras, em apoios curtos, como um tabuleiro tradicional de go; outras, direto no chão. A pedreira sobrevive encosta acima, e o museu da entrada mostra como essas pedras eram movidas.'
  vi:
    name: Di tích mộ đá Gochang
    description: Những tảng đá dọc sườn đồi này không tự lăn đến đây; chúng là mộ thời đồ đồng. Hơn 440 ngôi nằm trong khoảng 1,8 kilômét, tạo thành cụm mộ đá tập trung lớn nhất Hàn Quốc, được công nhận Di sản Thế giới năm 2000. Hãy cúi xuống nhìn bên dưới đá nắp. Có tảng đặt trên phiến dựng như chiếc bàn, có tảng kê chân ngắn như bàn cờ vây, có tảng nằm thẳng trên đất. Bãi khai thác đá vẫn còn ở sườn trên, và bảo tàng ở lối vào cho thấy người xưa chuyển đá ra sao.
  th:
    name: แหล่งสุสานหินโคชัง
    description: ก้อนหินใหญ่ตามเชิงเขานี้ไม่ได้กลิ้งลงมาเอง แต่เป็นสุสานยุคสำริด มีมากกว่า 440 แห่งในระยะราว 1.8 กิโลเมตร นับเป็นกลุ่มใหญ่ที่สุดในพื้นที่เดียวของเกาหลี และเป็นมรดกโลกตั้งแต่ ค.ศ. 2000 ลองย่อตัวมองใต้หินฝา บางก้อนวางบนแผ่นหินตั้งเหมือนโต๊ะ บางก้อนมีขาสั้นเหมือนกระดานหมากล้อม และบางก้อนวางบนดินโดยตรง บนลาดเขายังเหลือแหล่งสกัดหิน ส่วนพิพิธภัณฑ์ตรงทางเข้าแสดงวิธีเคลื่อนย้ายหินเหล่านี้
  id:
    name: Situs Dolmen Gochang
    description: Bongkahan di lereng ini tidak menggelinding sendiri; semuanya makam Zaman Perunggu. Lebih dari 440 dolmen tersebar sepanjang kira-kira 1,8 kilometer, kelompok tunggal terbesar di Korea dan Warisan Dunia sejak 2000. Berjongkoklah dan lihat bagian bawah batu penutupnya. Ada yang bertumpu pada lempeng tegak seperti meja, ada yang berkaki pendek seperti papan go tradisional, dan ada yang langsung di tanah. Tempat penambangan batunya masih ada di lereng atas, dan museum di pintu masuk memperlihatkan cara memindahkannya.
