id: tour-127575
region: gwangju
lat: 35.1441
lng: 126.989
address: 광주 북구 금곡동
importance: 3
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 무등산국립공원
    description: 광주 시내에서 보면 둥글고 순한 산이지만, 정상 가까이에는 거대한 돌기둥이 늘어서 있습니다. 백악기의 화산암이 식으며 갈라진 것으로, 입석대는 신전의 기둥처럼, 서석대는 병풍처럼 보입니다. 이 바위들은 유네스코 세계지질공원의 중심입니다. 높이 1,187미터인 이 산의 이름은 견줄 데가 없다는 뜻이며, 시민들은 차등이 없다는 뜻으로도 새깁니다. 산행은 주로 증심사나 원효사에서 시작하고, 가을에는 억새가, 겨울에는 돌기둥의 서리꽃이 기다립니다.
  en:
    name: Mudeungsan National Park
    description: 'From downtown Gwangju this mountain looks round and gentle, but huge stone columns crowd its upper slopes. They formed as Cretaceous volcanic rock cooled and cracked: Ipseokdae resembles a ruined temple, Seoseokdae a folding screen. Both anchor a UNESCO Global Geopark. The name of the 1,187-metre peak means beyond compare, though locals also read it as without rank, a statement of equality. Most hikes begin at Jeungsimsa or Wonhyosa Temple. Autumn brings silver grass, and winter coats the columns in frost.'
  ja:
    name: 無等山国立公園
    description: 光州の街から見ると丸く穏やかな山ですが、山頂近くには巨大な石柱が立ち並びます。白亜紀の火山岩が冷えて割れたもので、立石台は神殿の柱、瑞石台は屏風のようです。どちらもユネスコ世界ジオパークの中心をなしています。標高1187メートルのこの山の名は並ぶものがないという意味で、市民は等級のない平等の意味にも読みます。登山の起点は主に証心寺か元暁寺です。秋にはススキが揺れ、冬には石柱が霧氷に覆われます。
  zh-Hans:
    name: 无等山国立公园
    description: 从光州市区望去，这座山浑圆温和，山顶附近却林立着巨大的石柱。它们由白垩纪的火山岩冷却开裂而成，立石台像神殿的廊柱，瑞石台像一面屏风，两处都是联合国教科文组织世界地质公园的核心。山高1187米，山名意为无与伦比，市民也把它理解为不分等级、人人平等。登山多从证心寺或元晓寺出发，秋天芒草遍坡，冬天石柱挂满雾凇。
  es:
    name: Parque Nacional Mudeungsan
    description: 'Desde el centro de Gwangju parece una montaña redonda y amable, pero cerca de la cima se agolpan enormes columnas de piedra. Nacieron al enfriarse y agrietarse rocas volcánicas del Cretácico: Ipseokdae recuerda un templo en ruinas y Seoseokdae, un biombo. Ambas son el núcleo de un Geoparque Mundial de la Unesco. El nombre del pico, de 1187 metros, significa incomparable, aunque aquí también se lee como sin rangos. Las rutas suelen partir de los templos Jeungsimsa o Wonhyosa. El otoño trae hierba plateada y el invierno escarcha las columnas.'
  pt:
    name: Parque Nacional Mudeungsan
    description: 'Do centro de Gwangju, a montanha parece redonda e suave, mas perto do topo se juntam enormes colunas de pedra. Elas surgiram quando rochas vulcânicas do Cretáceo esfriaram e racharam: Ipseokdae lembra um templo em ruínas, e Seoseokdae, um biombo. Ambas são o núcleo de um Geoparque Mundial da Unesco. O nome do pico, de 1.187 metros, significa incomparável, mas os moradores também o leem como sem hierarquia. As trilhas costumam partir dos templos Jeungsimsa ou Wonhyosa. O outono traz o capim prateado, e o inverno cobre as colunas de geada.'
  vi:
    name: Vườn quốc gia Mudeungsan
    description: 'Nhìn từ trung tâm Gwangju, ngọn núi tròn trịa và hiền hòa, nhưng gần đỉnh lại san sát những cột đá khổng lồ. Chúng hình thành khi đá núi lửa kỷ Phấn Trắng nguội và nứt ra: Ipseokdae giống hàng cột đền cổ, Seoseokdae như tấm bình phong. Cả hai là tâm điểm của một Công viên địa chất toàn cầu UNESCO. Tên ngọn núi cao 1.187 mét nghĩa là không gì sánh bằng, người dân còn hiểu là không phân thứ bậc. Đường leo thường bắt đầu từ chùa Jeungsimsa hoặc Wonhyosa. Mùa thu có cỏ lau bạc, mùa đông sương giá phủ trắng cột đá.'
  th:
    name: อุทยานแห่งชาติมูดึงซาน
    description: มองจากตัวเมืองควังจู ภูเขาลูกนี้ดูมนและอ่อนโยน แต่ใกล้ยอดกลับเต็มไปด้วยเสาหินมหึมา ซึ่งเกิดจากหินภูเขาไฟยุคครีเทเชียสเย็นตัวและแตกออก อิปซอกแดดูคล้ายเสาวิหารร้าง ส่วนซอซอกแดคล้ายฉากพับ ทั้งสองเป็นหัวใจของอุทยานธรณีโลกของยูเนสโก ชื่อของภูเขาสูง 1,187 เมตรนี้แปลว่าไม่มีสิ่งใดเทียบ และชาวเมืองยังตีความว่าไม่มีชนชั้นด้วย เส้นทางส่วนใหญ่เริ่มที่วัดชึงชิมซาหรือวัดวอนฮโยซา ฤดูใบไม้ร่วงมีทุ่งหญ้าสีเงิน ส่วนฤดูหนาวเสาหินจะเคลือบด้วยเกล็ดน้ำแข็ง
  id:
    name: Taman Nasional Mudeungsan
    description: 'Dari pusat Gwangju, gunung ini tampak bulat dan landai, tetapi tiang-tiang batu raksasa berjajar di dekat puncaknya. Tiang itu terbentuk saat batuan vulkanik zaman Kapur mendingin dan retak: Ipseokdae mirip reruntuhan kuil, Seoseokdae mirip sekat lipat. Keduanya menjadi inti Geopark Global UNESCO. Nama gunung setinggi 1.187 meter ini berarti tiada banding, dan warga juga memaknainya tanpa kasta. Pendakian umumnya dimulai dari Kuil Jeungsimsa atau Wonhyosa. Musim gugur menghadirkan ilalang perak, dan musim dingin melapisi tiang dengan embun beku.'
