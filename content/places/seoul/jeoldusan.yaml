id: tour-126528
region: seoul
lat: 37.544642
lng: 126.911875
address: 서울특별시 마포구 토정로 6
importance: 2
category: history
placeType: church
designation: historic-site
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 절두산 순교성지
    description: 한강으로 튀어나온 이 절벽은 본래 누에 머리를 닮아 잠두봉이라 불리던 명승지였습니다. 1866년 천주교 박해를 문제 삼은 프랑스 군함이 이 앞까지 거슬러 오르자, 조정은 보복하듯 여기서 많은 신자를 처형했습니다. 머리를 자른 산이라는 지금의 이름은 그때 생겼습니다. 순교 100주년을 기려 1967년에 연 성당과 박물관에는 성인들의 유해와 초기 교회의 유물이 있습니다. 강변에서 올려다보면 선비의 갓을 본뜬 둥근 지붕이 잘 보입니다.
  en:
    name: Jeoldusan Martyrs' Shrine
    description: This bluff over the Han River was once a beauty spot called Silkworm Head Peak. In 1866, French warships sailed this far upriver in response to the persecution of Catholics, and the court answered by executing many more believers here. So it gained its present name, Beheading Mountain. The church and museum, opened in 1967 to mark the centenary, preserve relics of saints and objects from the early Korean church. From the riverside path, notice the round roof, shaped like a Korean gentleman's brimmed hat.
  ja:
    name: 切頭山殉教聖地
    description: 漢江に突き出たこの崖は、蚕の頭に似ることから蚕頭峰と呼ばれた景勝地でした。1866年、カトリック迫害を受けてフランスの軍艦がこの辺りまで川を遡ると、朝廷はここでさらに多くの信徒を処刑しました。首を切った山という今の名は、そこから生まれました。殉教100周年を記念して1967年に開いた聖堂と博物館には、聖人の遺骨や初期教会の資料があります。川辺の道から、伝統的なつば広の帽子をかたどった丸い屋根を見上げてください。
  zh-Hans:
    name: 切头山殉教圣地
    description: 这处伸向汉江的悬崖形似蚕头，原是名叫蚕头峰的胜景。1866年，法国军舰因天主教徒遭迫害而溯江来到附近，朝廷随即在这里处死了更多信徒，切头山之名由此而来。为纪念殉教一百周年，教堂和博物馆于1967年落成，保存着圣人遗骸和韩国早期教会的文物。从江边步道抬头望去，可以看到仿照传统士人宽檐笠帽设计的圆形屋顶。
  es:
    name: Santuario de los Mártires de Jeoldusan
    description: Este risco sobre el río Han era un paraje célebre llamado Cabeza de Gusano de Seda. En 1866, buques franceses remontaron el río hasta aquí en respuesta a la persecución de los católicos, y la corte contestó ejecutando en este lugar a muchos más fieles. De ahí su nombre actual, Monte de las Decapitaciones. La iglesia y el museo, abiertos en 1967 por el centenario, guardan reliquias de santos y objetos de la primera Iglesia coreana. Desde la orilla, observe el tejado redondo, con forma de sombrero tradicional de caballero.
  pt:
    name: Santuário dos Mártires de Jeoldusan
    description: Este penhasco sobre o rio Han era um recanto famoso chamado Cabeça de Bicho-da-Seda. Em 1866, navios franceses subiram o rio até aqui em resposta à perseguição aos católicos, e a corte reagiu executando no local muitos outros fiéis. Daí o nome atual, Monte das Decapitações. A igreja e o museu, abertos em 1967 para marcar o centenário, guardam relíquias de santos e objetos dos primórdios da Igreja coreana. Da margem, observe o telhado redondo, em forma do chapéu tradicional dos cavalheiros coreanos.
  vi:
    name: Thánh địa tử đạo Jeoldusan
    description: Vách đá nhô ra sông Hàn này từng là thắng cảnh mang tên đỉnh Đầu Tằm. Năm 1866, tàu chiến Pháp ngược sông tới đây vì cuộc bách hại Công giáo, và triều đình đáp trả bằng cách xử tử thêm nhiều tín hữu tại chỗ này. Từ đó có tên hiện nay, nghĩa là núi chặt đầu. Nhà thờ và bảo tàng mở năm 1967 nhân một trăm năm sự kiện, lưu giữ thánh tích và hiện vật của giáo hội buổi đầu. Từ lối ven sông, hãy ngắm mái tròn mô phỏng chiếc mũ rộng vành của nho sĩ xưa.
  th:
    name: สักการสถานมรณสักขีชอลดูซาน
    description: หน้าผาริมแม่น้ำฮันนี้เคยเป็นจุดชมทิวทัศน์ชื่อยอดหัวหนอนไหม ใน ค.ศ. 1866 เรือรบฝรั่งเศสแล่นทวนน้ำมาถึงแถบนี้เพราะการเบียดเบียนชาวคาทอลิก ราชสำนักตอบโต้ด้วยการประหารผู้ศรัทธาอีกจำนวนมากที่นี่ จึงได้ชื่อปัจจุบันซึ่งแปลว่าเขาตัดศีรษะ โบสถ์และพิพิธภัณฑ์เปิดใน ค.ศ. 1967 เพื่อรำลึกวาระร้อยปี เก็บอัฐินักบุญและสิ่งของจากคริสตจักรยุคแรก จากทางริมน้ำ ลองสังเกตหลังคากลมที่เลียนแบบหมวกปีกกว้างของบัณฑิตเกาหลี
  id:
    name: Tempat Ziarah Martir Jeoldusan
    description: Tebing di atas Sungai Han ini dahulu tempat indah bernama Puncak Kepala Ulat Sutra. Pada 1866, kapal perang Prancis berlayar sampai ke sini menanggapi penganiayaan umat Katolik, dan istana membalas dengan mengeksekusi lebih banyak umat di tempat ini. Dari situlah muncul namanya sekarang, Gunung Pemenggalan. Gereja dan museum, dibuka pada 1967 untuk peringatan seabad, menyimpan relikui orang kudus dan benda gereja perdana Korea. Dari tepi sungai, perhatikan atap bundarnya yang menyerupai topi lebar kaum terpelajar Korea.
