id: tour-127669
region: gyeongbuk
lat: 36.9984
lng: 128.6871
address: 경상북도 영주시 부석면 부석사로 345
importance: 3
category: history
placeType: temple
era: unified-silla
worldHeritageId: 1562
texts:
  ko:
    name: 부석사
    description: '676년 의상 스님이 화엄의 가르침을 펴려고 세운 절입니다. 그를 사모한 당나라 여인 선묘가 용이 되어 따라와, 큰 바위로 변해 공중에 떠서 훼방꾼을 쫓았다고 합니다. 뜬 돌이라는 절 이름이 여기에서 나왔습니다. 석축을 한 단씩 올라 안양루 밑을 지나면 1376년에 다시 지은 무량수전이 나타납니다. 한국에서 손꼽히게 오래된 목조 건물입니다. 가운데가 부드럽게 부푼 배흘림기둥 곁에서 뒤돌아서면 산줄기가 겹겹이 펼쳐집니다.'
  en:
    name: Buseoksa Temple
    description: The monk Uisang founded Buseoksa in 676 to teach Flower Garland Buddhism. Legend says that Seonmyo, a Chinese woman who loved him, followed as a dragon and became a hovering boulder to scatter his opponents, hence the name Floating Stone Temple. Climb terrace by terrace and pass beneath Anyangnu Pavilion to reach Muryangsujeon, rebuilt in 1376 and one of Korea's oldest wooden buildings. Stand beside its gently swelling columns, then turn around to see ridge after ridge of mountains fading into the distance.
  ja:
    name: 浮石寺
    description: '676年、僧の義湘が華厳の教えを広めるために開いた寺です。彼を慕った唐の女性、善妙が龍となって後を追い、宙に浮く大岩に変じて邪魔をする者を追い払ったといいます。浮石という名はこの伝説から来ています。石垣を一段ずつ登り、安養楼の下をくぐると、1376年に再建された無量寿殿が現れます。韓国で最も古い木造建築の一つです。中ほどが柔らかく膨らんだ柱のそばで振り返ると、山並みが幾重にも広がります。'
  zh-Hans:
    name: 浮石寺
    description: '676年，义湘大师为弘扬华严教义创建此寺。传说爱慕他的唐朝女子善妙化龙相随，又变成悬在空中的巨石，吓退了阻挠建寺的人，“浮石”之名由此而来。沿石台逐层而上，从安养楼下穿过，便是1376年重建的无量寿殿，它是韩国最古老的木构建筑之一。站在中段微微鼓起的梭柱旁回身远望，只见群山层层叠叠，淡入天际。'
  es:
    name: Templo Buseoksa
    description: 'El monje Uisang fundó Buseoksa en 676 para enseñar el budismo de la Guirnalda de Flores. Según la leyenda, Seonmyo, una joven china enamorada de él, lo siguió convertida en dragón y se hizo peñasco suspendido para ahuyentar a sus rivales; de ahí el nombre, Piedra Flotante. Suba terraza a terraza y pase bajo el pabellón Anyangnu hasta Muryangsujeon, reconstruido en 1376, uno de los edificios de madera más antiguos de Corea. Junto a sus columnas suavemente abombadas, dese la vuelta: las sierras se suceden hasta perderse de vista.'
  pt:
    name: Templo Buseoksa
    description: 'O monge Uisang fundou Buseoksa em 676 para ensinar o budismo da Guirlanda de Flores. Segundo a lenda, Seonmyo, uma chinesa apaixonada por ele, seguiu-o como dragão e virou uma rocha suspensa para espantar seus rivais; daí o nome, Pedra Flutuante. Suba terraço por terraço e passe sob o pavilhão Anyangnu até o Muryangsujeon, reconstruído em 1376, um dos edifícios de madeira mais antigos da Coreia. Junto às colunas levemente bojudas, vire-se: as serras se sucedem a perder de vista.'
  vi:
    name: Chùa Buseoksa
    description: Sư Uisang lập chùa Buseoksa năm 676 để truyền giáo lý Hoa Nghiêm. Truyền thuyết kể nàng Seonmyo người Trung Hoa vì thương mến ông đã hóa rồng đi theo, rồi biến thành tảng đá lơ lửng xua đuổi kẻ cản trở, nên chùa có tên là Đá Nổi. Leo từng tầng nền và đi dưới lầu Anyangnu, bạn sẽ tới điện Muryangsujeon, dựng lại năm 1376, một trong những công trình gỗ cổ nhất Hàn Quốc. Hãy đứng bên hàng cột hơi phình giữa thân rồi quay lại ngắm núi non trùng điệp mờ dần.
  th:
    name: วัดพูซอกซา
    description: พระอึยซังสร้างวัดพูซอกซาใน ค.ศ. 676 เพื่อเผยแผ่พุทธศาสนานิกายอวตังสกะ ตำนานเล่าว่าซอนมโย หญิงชาวจีนที่หลงรักท่าน กลายเป็นมังกรตามมา แล้วแปลงเป็นหินลอยกลางอากาศขับไล่ผู้ขัดขวาง วัดจึงได้ชื่อว่าหินลอย เมื่อขึ้นลานทีละชั้นและลอดใต้ศาลาอันยังนู จะถึงวิหารมูรยังซูจอนที่สร้างใหม่ใน ค.ศ. 1376 อาคารไม้เก่าแก่ที่สุดหลังหนึ่งของเกาหลี ลองยืนข้างเสาที่ป่องกลางน้อย ๆ แล้วหันกลับไปดูทิวเขาซ้อนกันสุดสายตา
  id:
    name: Kuil Buseoksa
    description: Biksu Uisang mendirikan Buseoksa pada 676 untuk mengajarkan aliran Avatamsaka. Menurut legenda, Seonmyo, perempuan Tiongkok yang mencintainya, menyusul sebagai naga lalu menjadi batu melayang untuk mengusir para penentangnya, sehingga kuil ini dinamai Batu Melayang. Naiki teras demi teras dan lewati kolong Paviliun Anyangnu menuju Muryangsujeon, yang dibangun ulang pada 1376 dan termasuk bangunan kayu tertua di Korea. Berdirilah di samping tiangnya yang menggembung lembut, lalu berbaliklah untuk melihat pegunungan berlapis-lapis hingga jauh.
