id: tour-126668
region: gyeonggi
lat: 37.743958
lng: 127.352538
address: 경기도 가평군 상면 수목원로 432
importance: 3
category: nature
placeType: garden
isTop100: true
texts:
  ko:
    name: 아침고요수목원
    description: 원예학자 한상경 교수가 한국의 아름다움을 담은 정원을 꿈꾸며 1996년 축령산 자락에 연 수목원입니다. 이름은 한국을 고요한 아침의 나라라고 부르던 데서 왔습니다. 스무 곳 남짓한 주제 정원은 곧은 선과 대칭 대신 산의 굴곡을 따르는 오솔길로 이어집니다. 화단을 한반도 모양으로 꾸민 하경정원을 내려다보고, 정자가 비치는 연못가에서 쉬어 가십시오. 둘레의 잣나무 숲은 사철 푸르고, 꽃이 없는 겨울에는 색색의 조명이 밤의 정원을 채웁니다.
  en:
    name: Garden of Morning Calm
    description: Horticulture professor Han Sang-kyung dreamed of a garden that would express Korean beauty, and opened this one below Chungnyeongsan in 1996. Its name recalls an old description of Korea, the Land of the Morning Calm. Some twenty themed gardens are linked by paths that follow the mountain's curves instead of straight lines. Look down on the flower beds shaped like the Korean Peninsula, then rest by the pond with its reflected pavilion. The surrounding nut pines stay green all year, and in winter coloured lights replace the flowers.
  ja:
    name: アチムゴヨ樹木園
    description: 園芸学者のハン・サンギョン教授が、韓国の美を表す庭を夢見て1996年に祝霊山の麓に開きました。名前は朝の静けさを意味し、韓国が静かな朝の国と呼ばれたことにちなみます。約20のテーマ庭園は、直線ではなく山の起伏に沿う小道で結ばれています。朝鮮半島の形をした花壇を見下ろしたら、東屋が映る池のほとりでひと休みしてください。周囲のチョウセンゴヨウの森は一年中緑で、冬には花に代わって色とりどりの光が庭を彩ります。
  zh-Hans:
    name: 晨静树木园
    description: 一位园艺学教授梦想打造一座体现韩国之美的庭园，于1996年在祝灵山脚下创办了这里。园名来自韩国的旧称“晨静之国”。约二十个主题花园由小径相连，路不取直，而是顺着山势起伏。请先俯瞰做成朝鲜半岛形状的花坛，再到倒映着亭子的池塘边歇脚。四周的红松林四季常青，到了冬天，彩灯会代替鲜花装点夜晚的庭园。
  es:
    name: Jardín de la Calma Matutina
    description: El profesor de horticultura Han Sang-kyung soñaba con un jardín que expresara la belleza coreana y abrió este en 1996, al pie del Chungnyeongsan. Su nombre evoca un viejo apodo de Corea, el país de la calma matutina. Una veintena de jardines temáticos se enlazan por senderos que siguen las curvas del monte y evitan la línea recta. Contemple desde arriba los parterres con forma de península coreana y descanse junto al estanque que refleja un pabellón. Los pinos del entorno siempre están verdes, y en invierno luces de colores sustituyen a las flores.
  pt:
    name: Jardim da Calma Matinal
    description: O professor de horticultura Han Sang-kyung sonhava com um jardim que expressasse a beleza coreana e abriu este em 1996, ao pé do Chungnyeongsan. O nome evoca um antigo apelido da Coreia, a terra da calma matinal. Cerca de vinte jardins temáticos se ligam por trilhas que seguem as curvas da montanha, sem linhas retas. Veja do alto os canteiros em forma de península coreana e descanse junto ao lago que reflete um pavilhão. Os pinheiros ao redor ficam verdes o ano todo, e no inverno luzes coloridas substituem as flores.
  vi:
    name: Vườn Buổi sáng Yên bình
    description: Giáo sư làm vườn Han Sang-kyung mơ về một khu vườn thể hiện vẻ đẹp Hàn Quốc và mở nơi này dưới chân núi Chungnyeongsan năm 1996. Tên vườn gợi lại cách gọi xưa, xứ sở buổi sáng yên bình. Khoảng hai mươi vườn chủ đề nối nhau bằng những lối đi uốn theo thế núi thay vì đường thẳng. Hãy ngắm từ trên cao các luống hoa xếp hình bán đảo Triều Tiên, rồi nghỉ bên hồ soi bóng ngôi đình. Rừng thông bao quanh xanh suốt năm, và vào mùa đông, đèn màu thay chỗ cho hoa.
  th:
    name: สวนมอร์นิงคาล์ม
    description: ศาสตราจารย์ด้านพืชสวนฮันซังคยองฝันถึงสวนที่สื่อความงามแบบเกาหลี จึงเปิดสวนนี้ที่เชิงเขาชุงนยองซานใน ค.ศ. 1996 ชื่อสวนมาจากสมญาเก่าของเกาหลีว่าดินแดนแห่งความสงบยามเช้า สวนย่อยราวยี่สิบแห่งเชื่อมกันด้วยทางเดินที่โค้งตามภูเขาแทนเส้นตรง ลองมองลงไปยังแปลงดอกไม้รูปคาบสมุทรเกาหลี แล้วพักริมสระที่สะท้อนเงาศาลา ป่าสนโดยรอบเขียวตลอดปี และในฤดูหนาวไฟหลากสีจะมาแทนดอกไม้
  id:
    name: Taman Morning Calm
    description: Profesor hortikultura Han Sang-kyung memimpikan taman yang mencerminkan keindahan Korea, lalu membuka tempat ini di kaki Chungnyeongsan pada 1996. Namanya berasal dari julukan lama Korea, negeri pagi yang tenang. Sekitar dua puluh taman bertema dihubungkan jalan setapak yang mengikuti lekuk gunung, bukan garis lurus. Pandanglah dari atas petak bunga berbentuk Semenanjung Korea, lalu beristirahatlah di tepi kolam yang memantulkan paviliun. Hutan pinus di sekelilingnya hijau sepanjang tahun, dan pada musim dingin lampu warna-warni menggantikan bunga.
