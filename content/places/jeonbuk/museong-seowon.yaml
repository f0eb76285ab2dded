id: tour-126401
region: jeonbuk
lat: 35.601637
lng: 126.983938
address: 전북특별자치도 정읍시 칠보면 원촌1길 44-12
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 무성서원
    description: 서원은 대개 한적한 산수 속에 자리하지만 무성서원은 마을 한가운데에 있습니다. 9세기에 이 고을을 다스린 신라의 학자 최치원을 기리던 사당에서 비롯되어, 1696년 임금에게서 지금의 이름을 받았습니다. 문루인 현가루를 지나면 앞뒤가 트인 강당 마루 너머로 사당의 문이 곧장 보입니다. 19세기의 서원 철폐령을 견뎌 냈고, 1906년에는 최익현이 이곳에서 항일 의병을 일으켰습니다. 2019년 세계유산이 된 아홉 서원 가운데 하나입니다.
  en:
    name: Museong Seowon Confucian Academy
    description: Most Confucian academies sought secluded scenery, but this one sits in the middle of a village. It grew from a shrine to Choe Chi-won, the Silla scholar who governed the district in the ninth century, and received its name from the king in 1696. Beyond the gate pavilion, look straight through the open lecture hall to the shrine door. Spared in the nineteenth-century closure of academies, it saw Choe Ik-hyeon raise a militia against Japan in 1906. It is one of nine World Heritage academies listed in 2019.
  ja:
    name: 武城書院
    description: 書院の多くは人里離れた景勝地にありますが、ここは村の真ん中に建っています。9世紀にこの地を治めた新羅の学者、崔致遠をまつる祠に始まり、1696年に国王から今の名を授かりました。楼門をくぐると、前後が吹き抜けになった講堂の向こうに祠の門がまっすぐ見えます。19世紀の書院撤廃令を免れ、1906年には崔益鉉がここで抗日の義兵を挙げました。2019年に世界遺産となった九つの書院の一つです。
  zh-Hans:
    name: 武城书院
    description: 书院大多建在幽静的山水之间，武城书院却坐落在村庄正中。它起源于纪念崔致远的祠堂，这位新罗学者曾在9世纪治理此地，1696年书院获国王赐予现名。穿过门楼，视线可以越过前后敞开的讲堂，直抵祠堂的大门。它躲过了19世纪的书院裁撤令，1906年，崔益铉又在这里举起抗日义兵的旗帜。它是2019年列入世界遗产的九座书院之一。
  es:
    name: Academia Confuciana Museong Seowon
    description: Casi todas las academias confucianas buscaban parajes apartados, pero esta se halla en medio de un pueblo. Nació de un santuario a Choe Chi-won, erudito de Silla que gobernó la comarca en el siglo noveno, y el rey le dio nombre en 1696. Pasado el pabellón de entrada, mire a través del aula abierta hasta la puerta del santuario. Se salvó del cierre de academias del siglo diecinueve, y en 1906 Choe Ik-hyeon reunió aquí una milicia contra Japón. Es una de las nueve declaradas Patrimonio Mundial en 2019.
  pt:
    name: Academia Confuciana Museong Seowon
    description: Quase todas as academias confucianas buscavam paisagens isoladas, mas esta fica no meio de uma aldeia. Nasceu de um santuário a Choe Chi-won, erudito de Silla que governou a região no século nono, e o rei lhe concedeu o nome em 1696. Depois do pavilhão de entrada, olhe através da sala de aulas aberta até a porta do santuário. Escapou do fechamento de academias no século dezenove, e em 1906 Choe Ik-hyeon reuniu aqui uma milícia contra o Japão. É uma das nove declaradas Patrimônio Mundial em 2019.
  vi:
    name: Học viện Nho giáo Museong Seowon
    description: Phần lớn học viện Nho giáo tìm nơi sơn thủy vắng vẻ, còn nơi này nằm ngay giữa làng. Khởi đầu là đền thờ Choe Chi-won, học giả Silla cai quản vùng này vào thế kỷ thứ chín, học viện được vua ban tên năm 1696. Qua lầu cổng, bạn có thể nhìn xuyên giảng đường để ngỏ tới tận cửa đền. Nơi đây thoát lệnh dẹp bỏ học viện ở thế kỷ mười chín, và năm 1906 là chỗ Choe Ik-hyeon dấy nghĩa binh chống Nhật. Đây là một trong chín học viện được ghi danh Di sản Thế giới năm 2019.
  th:
    name: สำนักขงจื๊อมูซองซอวอน
    description: สำนักขงจื๊อส่วนใหญ่ตั้งอยู่ในธรรมชาติอันสงบ แต่แห่งนี้อยู่กลางหมู่บ้าน มีที่มาจากศาลของชเวชีวอน ปราชญ์ชิลลาผู้ปกครองท้องถิ่นนี้ในศตวรรษที่เก้า และได้รับพระราชทานชื่อใน ค.ศ. 1696 เมื่อผ่านหอประตูเข้าไป จะมองทะลุหอบรรยายที่เปิดโล่งไปถึงประตูศาล สำนักรอดพ้นคำสั่งยุบในศตวรรษที่สิบเก้า และใน ค.ศ. 1906 ชเวอิกฮยอนได้รวมกองอาสาต่อต้านญี่ปุ่นที่นี่ นับเป็นหนึ่งในเก้าสำนักที่ขึ้นทะเบียนมรดกโลกเมื่อ ค.ศ. 2019
  id:
    name: Akademi Konfusianisme Museong Seowon
    description: Kebanyakan akademi Konfusianisme memilih alam yang sunyi, tetapi yang ini berada di tengah desa. Asalnya kuil untuk Choe Chi-won, cendekiawan Silla yang memerintah daerah ini pada abad kesembilan, dan namanya dianugerahkan raja pada 1696. Selepas paviliun gerbang, pandanglah menembus aula belajar yang terbuka hingga ke pintu kuil. Akademi ini luput dari penutupan pada abad kesembilan belas, dan pada 1906 Choe Ik-hyeon menghimpun laskar melawan Jepang di sini. Inilah satu dari sembilan akademi yang menjadi Warisan Dunia pada 2019.
