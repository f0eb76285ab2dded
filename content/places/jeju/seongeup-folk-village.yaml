id: tour-126471
region: jeju
lat: 33.387853
lng: 126.799817
address: 제주특별자치도 서귀포시 표선면 성읍리
importance: 3
category: culture
placeType: village
designation: national-folk-heritage
era: joseon
petPolicy: allowed
texts:
  ko:
    name: 성읍민속마을
    description: 제주가 세 고을로 나뉘어 있던 시절, 성읍은 약 500년 동안 정의현의 중심지였습니다. 성벽 안에는 관아와 향교가 남아 있고, 초가에는 지금도 주민이 삽니다. 집마다 바람을 견디는 지혜가 보입니다. 벽은 검은 현무암으로 낮게 쌓았고 지붕은 굵은 줄로 바둑판처럼 얽어맸습니다. 성문 앞의 돌하르방, 마을 가운데의 늙은 느티나무와 팽나무, 돼지우리를 겸한 뒷간인 통시도 찾아보시기 바랍니다. 살림집 마당에 들어갈 때는 먼저 양해를 구해야 합니다.
  en:
    name: Seongeup Folk Village
    description: "For some five centuries, when Jeju was governed as three districts, Seongeup was the seat of the southeastern one. Its walls still enclose a magistrate's office, a Confucian school and thatched homes where people live. Everything answers to the wind: houses are low, built of black basalt, with roofs lashed down by a grid of rope. Look for stone grandfathers guarding the gates, ancient zelkova and hackberry trees, and outdoor privies that doubled as pigpens. Please ask before entering a private yard."
  ja:
    name: 城邑民俗村
    description: 済州島が三つの行政区に分かれていた時代、城邑は約500年にわたり南東部の中心地でした。城壁の中には役所と郷校が残り、草ぶきの家には今も人が暮らしています。どの家にも風に耐える知恵が見られます。壁は黒い玄武岩で低く積まれ、屋根は太い縄で格子状に縛られています。城門を守る石像のトルハルバン、ケヤキとエノキの古木、豚小屋を兼ねた外便所も探してみてください。民家の庭に入るときは、ひと声おかけください。
  zh-Hans:
    name: 城邑民俗村
    description: 济州岛曾分为三个行政区，城邑在约五百年间一直是东南部的治所。城墙之内保留着官衙和乡校，茅草屋里至今有人居住。这里的房屋处处为防风而建：墙用黑色玄武岩砌得很低，屋顶用粗绳纵横捆牢。请找一找守在城门前的石头爷爷、村中古老的榉树和朴树，以及兼作猪圈的露天茅厕。进入私人院落之前，请先征得主人同意。
  es:
    name: Aldea Tradicional de Seongeup
    description: 'Durante unos cinco siglos, cuando Jeju se dividía en tres distritos, Seongeup fue la cabecera del sureste. Sus murallas aún encierran la sede del magistrado, una escuela confuciana y casas de paja habitadas. Todo responde al viento: las viviendas son bajas, de basalto negro, con los techos amarrados por una red de cuerdas. Busque los abuelos de piedra que guardan las puertas, los viejos almeces y zelkovas y las letrinas que servían también de pocilga. Pida permiso antes de entrar en un patio particular.'
  pt:
    name: Aldeia Tradicional de Seongeup
    description: 'Por cerca de cinco séculos, quando Jeju se dividia em três distritos, Seongeup foi a sede do sudeste. Suas muralhas ainda guardam o gabinete do magistrado, uma escola confuciana e casas de palha habitadas. Tudo responde ao vento: as moradias são baixas, de basalto negro, com telhados amarrados por uma rede de cordas. Procure os avôs de pedra que vigiam os portões, as velhas zelcovas e os lódãos, e as latrinas que também serviam de chiqueiro. Peça licença antes de entrar em um quintal particular.'
  vi:
    name: Làng dân gian Seongeup
    description: 'Suốt khoảng năm thế kỷ, khi Jeju còn chia làm ba huyện, Seongeup là lỵ sở của vùng đông nam. Bên trong tường thành vẫn còn công đường, trường Nho học và những mái tranh có người ở. Mọi thứ đều để chống gió: nhà thấp, xây bằng đá bazan đen, mái được chằng dây thừng thành ô lưới. Hãy tìm các tượng ông đá gác cổng, những cây cử và cây sếu cổ thụ, cùng nhà xí ngoài trời kiêm chuồng lợn. Xin hỏi chủ nhà trước khi bước vào sân riêng.'
  th:
    name: หมู่บ้านพื้นเมืองซองอึบ
    description: สมัยที่เชจูแบ่งการปกครองเป็นสามเขต ซองอึบเป็นศูนย์กลางของเขตตะวันออกเฉียงใต้อยู่ราวห้าศตวรรษ ภายในกำแพงยังมีที่ว่าการ โรงเรียนขงจื๊อ และบ้านมุงหญ้าที่มีคนอาศัยอยู่จริง ทุกอย่างสร้างเพื่อรับมือกับลม บ้านจึงเตี้ย ก่อด้วยหินบะซอลต์สีดำ และมัดหลังคาด้วยเชือกเป็นตาราง ลองมองหาปู่หินที่เฝ้าประตูเมือง ต้นเซลโควาและแฮกเบอร์รีเก่าแก่ กับส้วมกลางแจ้งที่ใช้เป็นคอกหมูด้วย โปรดขออนุญาตก่อนเข้าลานบ้านของชาวบ้าน
  id:
    name: Desa Adat Seongeup
    description: 'Selama kira-kira lima abad, ketika Jeju terbagi menjadi tiga distrik, Seongeup adalah pusat distrik tenggara. Temboknya masih melingkupi kantor bupati, sekolah Konfusianisme, dan rumah beratap ilalang yang tetap dihuni. Semuanya dirancang menghadapi angin: rumahnya rendah, dari basal hitam, dengan atap diikat jalinan tali. Carilah patung kakek batu penjaga gerbang, pohon zelkova dan hackberry tua, serta jamban luar yang merangkap kandang babi. Mintalah izin sebelum memasuki halaman pribadi.'
