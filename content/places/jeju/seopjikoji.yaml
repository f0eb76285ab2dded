id: tour-127813
region: jeju
lat: 33.423633
lng: 126.929731
address: 제주특별자치도 서귀포시 성산읍 섭지코지로 262
importance: 3
category: nature
placeType: coast
petPolicy: partial
texts:
  ko:
    name: 섭지코지
    description: 코지는 곶을 뜻하는 제주말입니다. 바람 부는 풀밭 사이로 해안 절벽 길이 하얀 등대까지 이어집니다. 도중에 만나는 네모난 돌 구조물은 협자연대로, 조선 시대에 횃불과 연기로 적선의 접근을 알리던 곳입니다. 등대가 선 언덕은 화산송이가 쌓여 붉은빛을 띱니다. 그 아래 바다에 솟은 선돌에는 선녀를 기다리다 돌이 된 용왕 아들의 전설이 전합니다. 만 건너로 성산일출봉이 보이고, 봄에는 그 앞으로 노란 유채꽃이 핍니다.
  en:
    name: Seopjikoji Headland
    description: Koji is the Jeju word for a cape, and this one carries a clifftop path through windswept grass to a white lighthouse. The square stone platform along the way is a Joseon beacon that warned of enemy ships with fire and smoke. The lighthouse hill owes its red colour to volcanic cinders. Below it rises a sea stack, said to be the Dragon King's son, turned to stone while waiting for a heavenly maiden. Across the bay stands Seongsan Ilchulbong, framed in spring by yellow canola.
  ja:
    name: ソプチコジ
    description: コジは岬を意味する済州の言葉です。風の渡る草原を抜けて、崖の上の道が白い灯台まで続きます。途中にある四角い石の台は朝鮮時代ののろし台で、火と煙で敵船の接近を知らせました。灯台の立つ丘が赤いのは、火山れきが積もっているためです。その下の海にそびえる岩には、天女を待ち続けて石になった竜王の息子の伝説があります。湾の向こうには城山日出峰が見え、春にはその手前を黄色い菜の花が彩ります。
  zh-Hans:
    name: 涉地可支
    description: 可支在济州方言里是海岬的意思。崖顶小路穿过海风吹拂的草地，一直通向白色灯塔。途中那座方形石台是朝鲜王朝时期的烽火台，当年用火光和烟雾通报敌船来袭。灯塔所在的山丘由火山渣堆成，因此呈现红色。下方海中耸立着一根石柱，传说是龙王之子苦等仙女而化成的。隔着海湾可以望见城山日出峰，春天还有金黄的油菜花作为前景。
  es:
    name: Cabo Seopjikoji
    description: 'Koji significa cabo en el habla de Jeju, y por este un sendero recorre el acantilado, entre hierba batida por el viento, hasta un faro blanco. La plataforma cuadrada de piedra es una atalaya de Joseon que avisaba de barcos enemigos con fuego y humo. La colina del faro debe su color rojo a la escoria volcánica. Abajo se alza un farallón: dicen que es el hijo del Rey Dragón, petrificado mientras esperaba a una doncella celestial. Tras la bahía está Seongsan Ilchulbong, enmarcado en primavera por la colza amarilla.'
  pt:
    name: Cabo Seopjikoji
    description: Koji quer dizer cabo no falar de Jeju, e neste uma trilha segue pelo alto da falésia, entre capim batido pelo vento, até um farol branco. A plataforma quadrada de pedra é um posto de sinais de Joseon, que avisava de navios inimigos com fogo e fumaça. O morro do farol deve a cor vermelha à escória vulcânica. Abaixo surge um rochedo que seria o filho do Rei Dragão, petrificado à espera de uma donzela celeste. Além da baía está Seongsan Ilchulbong, emoldurado na primavera pela canola amarela.
  vi:
    name: Mũi Seopjikoji
    description: Koji trong tiếng Jeju nghĩa là mũi đất, và ở đây con đường trên vách đá băng qua đồng cỏ lộng gió tới ngọn hải đăng trắng. Bệ đá vuông dọc đường là đài báo hiệu thời Joseon, dùng lửa và khói báo tin thuyền địch. Đồi hải đăng có màu đỏ nhờ xỉ núi lửa. Dưới biển nhô lên một trụ đá, tương truyền là con trai Long Vương hóa đá khi chờ một nàng tiên. Bên kia vịnh là Seongsan Ilchulbong, mùa xuân nổi bật sau thảm hoa cải vàng.
  th:
    name: แหลมซอพจีโคจี
    description: โคจีเป็นภาษาถิ่นเชจูแปลว่าแหลม ทางเดินบนหน้าผาตัดผ่านทุ่งหญ้าลมแรงไปจนถึงประภาคารสีขาว แท่นหินสี่เหลี่ยมระหว่างทางคือหอสัญญาณสมัยโชซอนที่ใช้ไฟและควันเตือนเมื่อเรือข้าศึกเข้ามา เนินประภาคารมีสีแดงเพราะตะกรันภูเขาไฟ ในทะเลเบื้องล่างมีแท่งหินซึ่งเล่ากันว่าเป็นโอรสของเจ้ามังกรที่รอนางฟ้าจนกลายเป็นหิน อีกฟากอ่าวคือซองซานอิลชุลบง และในฤดูใบไม้ผลิจะมีทุ่งดอกคาโนลาสีเหลืองเป็นฉากหน้า
  id:
    name: Tanjung Seopjikoji
    description: Koji berarti tanjung dalam bahasa Jeju, dan di sini jalur di atas tebing melintasi rumput yang tersapu angin menuju mercusuar putih. Panggung batu persegi di tengah jalan adalah menara isyarat zaman Joseon yang mengabarkan kapal musuh dengan api dan asap. Bukit mercusuar berwarna merah karena kerikil vulkanik. Di bawahnya menjulang tiang batu, konon putra Raja Naga yang membatu saat menanti bidadari. Di seberang teluk berdiri Seongsan Ilchulbong, berbingkai bunga kanola kuning pada musim semi.
