id: tour-126804
region: seoul
lat: 37.563676
lng: 126.986776
address: 서울특별시 중구 명동길 74
importance: 3
category: history
placeType: church
designation: historic-site
era: korean-empire
texts:
  ko:
    name: 명동성당
    description: 한국 천주교는 선교사보다 책을 통해 먼저 뿌리내렸고, 그 첫 신자들이 이 동네에서 모였습니다. 한 세기에 걸친 박해가 끝난 뒤 1898년, 언덕 위에 한국 최초의 대규모 고딕 성당이 완성되었습니다. 기둥과 아치를 가까이서 보면 돌을 깎은 것이 아니라 여러 모양으로 구운 붉은색과 회색 벽돌입니다. 지하 성당에는 순교자들의 유해가 모셔져 있습니다. 이곳은 군사 정권 시절의 피난처이기도 해서, 1987년 6월에는 경찰에 쫓긴 민주화 시위대를 품어 주었습니다.
  en:
    name: Myeongdong Cathedral
    description: "Catholicism took root in Korea through books before missionaries came, and its first believers met in this neighbourhood. In 1898, after a century of persecution, the country's first large Gothic church was completed on the hill. Look closely at the columns and arches: what seems to be carved stone is red and grey brick, moulded in many shapes. Relics of martyrs rest in the crypt. The cathedral was also a refuge under military rule, sheltering democracy protesters from the police in June 1987."
  ja:
    name: 明洞聖堂
    description: 韓国のカトリックは宣教師より先に書物を通じて根づき、最初の信徒たちはこの界隈に集いました。一世紀に及ぶ迫害の後、1898年に国内初の大規模なゴシック聖堂が丘の上に完成しました。柱やアーチを近くで見ると、石の彫刻ではなく、さまざまな形に焼いた赤と灰色の煉瓦だと分かります。地下聖堂には殉教者の遺骨が安置されています。軍事政権の時代には避難所でもあり、1987年6月には警察に追われた民主化デモの参加者をかくまいました。
  zh-Hans:
    name: 明洞圣堂
    description: 天主教在传教士到来之前，就已通过书籍在韩国扎根，最早的信徒便在这一带聚会。历经一个世纪的迫害之后，全国第一座大型哥特式教堂于1898年在山坡上落成。请走近看看柱子和拱券，看似石雕的部分，其实是烧成各种形状的红砖和灰砖。地下圣堂安放着殉道者的遗骸。军政府时期这里还是避难所，1987年6月曾庇护被警察追赶的民主示威者。
  es:
    name: Catedral de Myeongdong
    description: 'El catolicismo arraigó en Corea gracias a los libros antes de que llegaran misioneros, y sus primeros fieles se reunían en este barrio. En 1898, tras un siglo de persecución, se terminó en la colina la primera gran iglesia gótica del país. Mire de cerca columnas y arcos: lo que parece piedra tallada es ladrillo rojo y gris de muchas formas. En la cripta reposan reliquias de mártires. La catedral fue también refugio durante el régimen militar, y en junio de 1987 protegió de la policía a los manifestantes por la democracia.'
  pt:
    name: Catedral de Myeongdong
    description: 'O catolicismo criou raízes na Coreia por meio de livros, antes da chegada de missionários, e seus primeiros fiéis se reuniam neste bairro. Em 1898, após um século de perseguição, ficou pronta na colina a primeira grande igreja gótica do país. Olhe de perto as colunas e os arcos: o que parece pedra talhada é tijolo vermelho e cinza, moldado em várias formas. Relíquias de mártires repousam na cripta. A catedral também foi refúgio no regime militar e, em junho de 1987, protegeu da polícia manifestantes pela democracia.'
  vi:
    name: Nhà thờ chính tòa Myeongdong
    description: 'Công giáo bén rễ ở Hàn Quốc qua sách vở trước khi có các nhà truyền giáo, và những tín hữu đầu tiên nhóm họp ngay khu phố này. Năm 1898, sau một thế kỷ bách hại, nhà thờ Gothic lớn đầu tiên của đất nước hoàn thành trên đồi. Hãy nhìn kỹ cột và vòm: thứ trông như đá chạm thực ra là gạch đỏ và xám đúc theo nhiều khuôn. Thánh tích các vị tử đạo nằm trong hầm mộ. Thời chính quyền quân sự, nhà thờ còn là nơi nương náu, che chở người biểu tình đòi dân chủ trước cảnh sát vào tháng 6 năm 1987.'
  th:
    name: อาสนวิหารมยองดง
    description: คริสต์ศาสนาคาทอลิกหยั่งรากในเกาหลีผ่านหนังสือก่อนมิชชันนารีจะมาถึง และผู้ศรัทธากลุ่มแรกชุมนุมกันในย่านนี้ หลังถูกเบียดเบียนนานนับศตวรรษ โบสถ์กอทิกขนาดใหญ่แห่งแรกของประเทศก็สร้างเสร็จบนเนินใน ค.ศ. 1898 ลองดูเสาและซุ้มโค้งใกล้ ๆ สิ่งที่เหมือนหินสลักแท้จริงคืออิฐแดงและเทาที่ปั้นหลายรูปทรง ห้องใต้ดินเก็บอัฐิของมรณสักขี ในยุครัฐบาลทหารที่นี่ยังเป็นที่พึ่งพิง โดยคุ้มครองผู้ชุมนุมเรียกร้องประชาธิปไตยจากตำรวจในเดือนมิถุนายน ค.ศ. 1987
  id:
    name: Katedral Myeongdong
    description: 'Agama Katolik berakar di Korea lewat buku sebelum misionaris datang, dan umat pertamanya berkumpul di lingkungan ini. Pada 1898, setelah seabad penganiayaan, gereja Gotik besar pertama di negeri ini rampung di atas bukit. Amati tiang dan lengkungnya: yang tampak seperti batu pahat sebenarnya bata merah dan kelabu yang dicetak dalam beragam bentuk. Relikui para martir disimpan di ruang bawah tanah. Pada masa pemerintahan militer, katedral juga menjadi tempat berlindung, menaungi demonstran prodemokrasi dari kejaran polisi pada Juni 1987.'
