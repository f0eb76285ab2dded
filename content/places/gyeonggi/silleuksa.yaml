id: tour-128926
region: gyeonggi
lat: 37.297195
lng: 127.659679
address: 경기도 여주시 신륵사길 73
importance: 2
category: history
placeType: temple
era: goryeo
texts:
  ko:
    name: 신륵사
    description: 한국의 옛 절은 대개 산속에 있지만 신륵사는 남한강 바로 곁에 자리합니다. 1376년 고승 나옹이 여기서 입적하면서 이름이 높아졌고, 조선 시대에는 가까운 세종의 능을 돌보며 명복을 비는 절이 되었습니다. 강가 바위 위에는 보기 드문 벽돌탑이 서 있어 뱃사람들의 길잡이가 되었고, 그래서 벽절이라고도 불렸습니다. 법당 앞 대리석 탑에 새긴 용을 살펴보고, 뒤편 언덕에 있는 나옹의 종 모양 부도를 본 뒤 강변 정자에서 쉬어 가십시오.
  en:
    name: Silleuksa Temple
    description: Most old Korean temples hide in the mountains, but Silleuksa sits right beside the Namhan River. It rose to fame when the master Naong died here in 1376, and later became the prayer temple for King Sejong's nearby tomb. The rare brick pagoda on the riverside rock was a landmark for boatmen and earned it the nickname Brick Temple. Look for the dragons on the marble pagoda before the main hall, climb to Naong's bell-shaped stupa, then rest in the pavilion above the water.
  ja:
    name: 神勒寺
    description: 韓国の古い寺の多くは山中にありますが、神勒寺は南漢江のすぐほとりに立っています。1376年に高僧の懶翁がここで入寂して名が高まり、のちには近くにある世宗の陵の菩提寺となりました。川辺の岩の上の珍しいれんがの塔は船乗りの目印で、れんがの寺という呼び名も生まれました。本堂前の大理石の塔に刻まれた龍を眺め、裏の丘にある懶翁の鐘形の墓塔を訪ねたら、川べりのあずまやでひと休みしてください。
  zh-Hans:
    name: 神勒寺
    description: 韩国的古寺大多藏在山中，神勒寺却紧靠南汉江。1376年高僧懒翁在此圆寂，寺院从此声名远播，后来又成为附近世宗陵的祈福寺。江边岩石上有一座少见的砖塔，曾是船夫的航标，寺院因此也被称为砖寺。请看看大殿前大理石塔上雕刻的龙，再登上后山瞻仰懒翁的钟形舍利塔，然后到临江的亭子里歇一歇。
  es:
    name: Templo Silleuksa
    description: Casi todos los templos antiguos de Corea se esconden en las montañas, pero Silleuksa está a orillas del río Namhan. Ganó fama cuando el maestro Naong murió aquí en 1376, y más tarde fue el templo votivo de la cercana tumba del rey Sejong. Su rara pagoda de ladrillo sobre la roca guiaba a los barqueros y le valió el apodo de Templo de Ladrillo. Busque los dragones de la pagoda de mármol ante la sala principal, suba a la estupa acampanada de Naong y descanse en el pabellón sobre el agua.
  pt:
    name: Templo Silleuksa
    description: Quase todos os templos antigos da Coreia se escondem nas montanhas, mas Silleuksa fica à beira do rio Namhan. Ganhou fama quando o mestre Naong morreu aqui, em 1376, e depois virou o templo votivo da vizinha tumba do rei Sejong. Seu raro pagode de tijolos sobre a rocha guiava os barqueiros e lhe rendeu o apelido de Templo de Tijolo. Procure os dragões do pagode de mármore diante do salão principal, suba até a estupa em forma de sino de Naong e descanse no pavilhão sobre a água.
  vi:
    name: Chùa Silleuksa
    description: Phần lớn chùa cổ Hàn Quốc ẩn trong núi, nhưng Silleuksa nằm ngay bên sông Namhan. Chùa nổi danh từ khi cao tăng Naong viên tịch tại đây năm 1376, về sau thành nơi cầu siêu cho lăng vua Sejong gần đó. Ngọn tháp gạch hiếm thấy trên ghềnh đá từng là mốc cho người đi thuyền, nên chùa còn có tên chùa Gạch. Hãy tìm hình rồng trên tháp cẩm thạch trước chính điện, lên thăm tháp mộ hình chuông của ngài Naong, rồi nghỉ chân ở ngôi đình bên sông.
  th:
    name: วัดชิลลึกซา
    description: วัดเก่าของเกาหลีส่วนใหญ่ซ่อนอยู่ในภูเขา แต่ชิลลึกซาตั้งอยู่ริมแม่น้ำนัมฮัน วัดมีชื่อเสียงเมื่อพระอาจารย์นาองมรณภาพที่นี่ใน ค.ศ. 1376 และต่อมาเป็นวัดประจำสุสานพระเจ้าเซจงที่อยู่ใกล้กัน เจดีย์อิฐหายากบนโขดหินริมน้ำเคยเป็นจุดสังเกตของชาวเรือ วัดจึงได้ฉายาว่าวัดอิฐ ลองมองหามังกรบนเจดีย์หินอ่อนหน้าวิหาร ขึ้นไปชมสถูปทรงระฆังของพระนาอง แล้วพักที่ศาลาเหนือสายน้ำ
  id:
    name: Kuil Silleuksa
    description: Kebanyakan kuil tua Korea tersembunyi di gunung, tetapi Silleuksa berada tepat di tepi Sungai Namhan. Kuil ini termasyhur sejak guru Naong wafat di sini pada 1376, dan kelak menjadi kuil doa bagi makam Raja Sejong di dekatnya. Pagoda bata yang langka di atas batu tepi sungai menjadi penanda bagi tukang perahu, sehingga kuil ini dijuluki Kuil Bata. Carilah naga pada pagoda marmer di depan balai utama, naiklah ke stupa Naong yang berbentuk lonceng, lalu beristirahatlah di paviliun tepi air.
