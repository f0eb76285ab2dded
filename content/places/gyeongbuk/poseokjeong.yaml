id: tour-126208
region: gyeongbuk
lat: 35.807241
lng: 129.21293
address: 경상북도 경주시 배동
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: unified-silla
worldHeritageId: 976
texts:
  ko:
    name: 포석정지
    description: 정자는 사라지고 전복 껍데기 모양의 돌 물길만 남았습니다. 길이 22미터의 이 물길에 술잔을 띄우고, 잔이 제 앞에 오기 전에 시를 지었다고 합니다. 높낮이 차이는 6센티미터쯤에 불과하고 굽이마다 물이 맴돌아, 잔이 언제 닿을지 알 수 없었습니다. 927년 경애왕은 이곳에 있다가 후백제 견훤의 습격을 받아 최후를 맞았고, 신라는 8년 뒤 막을 내렸습니다. 사서는 잔치 중이었다고 적지만, 한겨울이었던 만큼 나라를 위한 제사였다고 보는 학자도 있습니다.
  en:
    name: Poseokjeong Pavilion Site
    description: The pavilion is gone, leaving a stone channel shaped like an abalone shell. Courtiers are said to have floated wine cups along its twenty-two metres, composing a poem before one arrived. The drop is only about six centimetres, and eddies made the timing unpredictable. In 927, King Gyeongae was here when Gyeon Hwon of Later Baekje attacked. The king died, and Silla ended eight years later. Chronicles say he was feasting, but since it was midwinter, some historians think he was praying for his country.
  ja:
    name: 鮑石亭跡
    description: 建物は失われ、アワビの殻の形をした石の水路だけが残っています。長さ22メートルの水路に杯を浮かべ、流れ着くまでに詩を詠んだといわれます。高低差はわずか6センチほどで、曲がり角で水が渦を巻き、杯がいつ届くか読めませんでした。927年、景哀王はここで後百済の甄萱に襲われて最期を迎え、新羅は8年後に滅びました。史書は宴の最中だったと記しますが、真冬だったことから、国のために祈っていたとみる研究者もいます。
  zh-Hans:
    name: 鲍石亭遗址
    description: 亭子早已不存，只留下一条形似鲍鱼壳的石渠。据说当年人们在这条二十二米长的水道上曲水流觞，须在酒杯漂到面前之前吟成一首诗。水道落差只有约六厘米，弯处水流打转，酒杯何时到来难以预料。927年，景哀王在此遭后百济甄萱突袭，随后丧命，八年后新罗灭亡。史书说他当时正在宴饮，但那时正值隆冬，有学者认为他其实是在为国祈祷。
  es:
    name: Sitio del pabellón Poseokjeong
    description: Del pabellón solo queda un canal de piedra con forma de concha de abulón. Se dice que los cortesanos hacían flotar copas por sus veintidós metros y componían un poema antes de que llegaran. El desnivel es de apenas seis centímetros, y los remolinos volvían imprevisible la espera. En 927, el rey Gyeongae estaba aquí cuando atacó Gyeon Hwon, de Baekje Posterior. El rey murió, y Silla acabó ocho años después. Las crónicas hablan de un banquete, pero, como era pleno invierno, algunos historiadores creen que rezaba por su país.
  pt:
    name: Sítio do Pavilhão Poseokjeong
    description: Do pavilhão só restou um canal de pedra em forma de concha de abalone. Diz-se que os cortesãos punham taças a flutuar por seus vinte e dois metros e compunham um poema antes que chegassem. O desnível é de apenas seis centímetros, e os redemoinhos tornavam a espera imprevisível. Em 927, o rei Gyeongae estava aqui quando Gyeon Hwon, de Baekje Posterior, atacou. O rei morreu, e Silla acabou oito anos depois. As crônicas falam em banquete, mas, como era pleno inverno, alguns historiadores creem que ele rezava pelo país.
  vi:
    name: Di tích Poseokjeong
    description: Ngôi đình đã mất, chỉ còn máng đá hình vỏ bào ngư. Tương truyền triều thần thả chén rượu trôi theo dòng nước dài hai mươi hai mét và phải làm xong thơ trước khi chén tới. Độ chênh chỉ khoảng sáu phân, nước lại xoáy nên khó đoán lúc nào chén đến. Năm 927, vua Gyeongae đang ở đây thì Gyeon Hwon của Hậu Baekje tập kích. Vua thiệt mạng, và tám năm sau Silla diệt vong. Sử chép vua đang yến tiệc, nhưng vì lúc ấy giữa mùa đông, một số sử gia cho rằng ông đang tế lễ cầu cho đất nước.
  th:
    name: ซากศาลาโพซอกจอง
    description: ศาลาสูญไปแล้ว เหลือเพียงรางน้ำหินรูปเปลือกหอยเป๋าฮื้อ เล่ากันว่าขุนนางลอยจอกสุราไปตามรางยาวยี่สิบสองเมตร และต้องแต่งกลอนให้เสร็จก่อนจอกมาถึง รางต่างระดับเพียงราวหกเซนติเมตร และน้ำวนทำให้เดาเวลาไม่ได้ ใน ค.ศ. 927 พระเจ้าคยองแออยู่ที่นี่เมื่อคยอนฮวอนแห่งแพ็กเจยุคหลังบุกเข้ามา พระองค์สิ้นพระชนม์ และชิลลาล่มสลายในอีกแปดปี พงศาวดารว่ากำลังมีงานเลี้ยง แต่เพราะเป็นกลางฤดูหนาว นักประวัติศาสตร์บางคนจึงเชื่อว่าเป็นพิธีขอพรให้บ้านเมือง
  id:
    name: Situs Paviliun Poseokjeong
    description: Paviliunnya telah lenyap, menyisakan saluran batu berbentuk cangkang abalon. Konon para bangsawan menghanyutkan cawan arak di saluran sepanjang dua puluh dua meter ini dan menggubah puisi sebelum cawan tiba. Selisih tingginya hanya sekitar enam sentimeter, dan pusaran air membuat waktunya sulit ditebak. Pada 927, Raja Gyeongae berada di sini ketika Gyeon Hwon dari Baekje Akhir menyerang. Sang raja tewas, dan Silla berakhir delapan tahun kemudian. Kronik menyebut ia sedang berpesta, tetapi karena saat itu musim dingin, sebagian sejarawan menduga ia mendoakan negerinya.
