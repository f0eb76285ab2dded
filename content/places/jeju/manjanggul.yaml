id: tour-126452
region: jeju
lat: 33.528016
lng: 126.770665
address: 제주특별자치도 제주시 구좌읍 만장굴길 182
importance: 3
category: nature
placeType: cave
designation: natural-monument
worldHeritageId: 1264
texts:
  ko:
    name: 만장굴
    description: 지금 걷는 길은 한때 용암이 흐르던 통로입니다. 겉이 먼저 굳고 속의 용암이 빠져나가면서 길이 약 7.4킬로미터, 높은 곳은 20미터가 넘는 굴이 남았습니다. 세계유산인 거문오름 용암동굴계에 속하며, 탐방 구간은 약 1킬로미터입니다. 벽의 가로줄은 용암의 높이가 차츰 낮아진 흔적입니다. 제주도를 닮은 거북바위를 지나면 높이 7.6미터의 용암 석주가 나옵니다. 안은 한여름에도 서늘하고 바닥이 젖어 울퉁불퉁하니 발밑을 조심하시기 바랍니다.
  en:
    name: Manjanggul Lava Tube
    description: You are walking where lava once ran. Its surface hardened while the molten core drained away, leaving a tunnel about 7.4 kilometres long and in places over twenty metres high. The visitor route covers roughly one kilometre of this World Heritage cave, part of the Geomunoreum system. Horizontal lines on the walls record the falling lava level. Beyond Turtle Rock, shaped like Jeju itself, stands a lava column 7.6 metres tall. Expect cool air even in summer, and a wet, uneven floor.
  ja:
    name: 万丈窟
    description: いま歩いているのは、かつて溶岩が流れた道です。表面が先に固まり、中の溶岩が流れ去って、全長約7.4キロメートル、高い所で20メートルを超えるトンネルが残りました。世界遺産の拒文オルム溶岩洞窟系に属し、見学区間は約1キロメートルです。壁の横筋は、溶岩の高さが少しずつ下がった跡です。済州島の形に似た亀岩を過ぎると、高さ7.6メートルの溶岩石柱が現れます。中は夏でもひんやりとして、床は濡れて凹凸がありますのでご注意ください。
  zh-Hans:
    name: 万丈窟
    description: 您脚下的路曾是熔岩奔流的通道。熔岩表面先行凝固，内部继续流走，留下了这条长约7.4公里、高处超过二十米的隧洞。它属于世界遗产拒文岳熔岩洞窟群，游览路段约一公里。洞壁上的一道道横纹，记录着熔岩液面逐渐下降的过程。走过形似济州岛的龟岩，便能见到高7.6米的熔岩石柱。洞内即使盛夏也很阴凉，地面湿滑不平，请留意脚下。
  es:
    name: Tubo de Lava Manjanggul
    description: Camina usted por donde corrió la lava. La superficie se endureció mientras el interior fundido se vaciaba, y quedó un túnel de unos 7,4 kilómetros, con más de veinte metros de altura en algunos tramos. La visita recorre cerca de un kilómetro de esta cueva del sistema Geomunoreum, Patrimonio Mundial. Las líneas horizontales de las paredes marcan el descenso de la lava. Tras la Roca Tortuga, con la silueta de Jeju, se alza una columna de lava de 7,6 metros. Hace fresco incluso en verano y el suelo es húmedo e irregular.
  pt:
    name: Tubo de Lava Manjanggul
    description: Você caminha por onde a lava correu. A superfície endureceu enquanto o interior derretido escoava, deixando um túnel de cerca de 7,4 quilômetros, com mais de vinte metros de altura em alguns trechos. A visita percorre aproximadamente um quilômetro desta caverna do sistema Geomunoreum, Patrimônio Mundial. Linhas horizontais nas paredes registram a descida do nível da lava. Depois da Pedra da Tartaruga, com o contorno de Jeju, surge uma coluna de lava de 7,6 metros. O ar é frio mesmo no verão, e o chão, molhado e irregular.
  vi:
    name: Hang dung nham Manjanggul
    description: Bạn đang đi trên lối dung nham từng chảy qua. Lớp mặt đông cứng trong khi phần lõi nóng chảy trôi đi, để lại đường hầm dài khoảng 7,4 kilômét, có chỗ cao hơn hai mươi mét. Tuyến tham quan dài chừng một kilômét trong hang động thuộc hệ Geomunoreum, một Di sản Thế giới. Các đường ngang trên vách ghi lại mực dung nham hạ dần. Qua Đá Rùa có hình giống đảo Jeju là cột dung nham cao 7,6 mét. Trong hang mát lạnh cả vào mùa hè, nền ướt và gồ ghề.
  th:
    name: ถ้ำลาวามันจังกุล
    description: ทางที่กำลังเดินอยู่นี้เคยเป็นทางไหลของลาวา ผิวด้านนอกแข็งตัวก่อนขณะที่ลาวาข้างในไหลออกไป เหลือเป็นอุโมงค์ยาวราว 7.4 กิโลเมตร บางช่วงสูงกว่ายี่สิบเมตร ถ้ำนี้อยู่ในระบบถ้ำลาวาคอมุนออรึมซึ่งเป็นมรดกโลก มีเส้นทางเข้าชมราวหนึ่งกิโลเมตร เส้นแนวนอนบนผนังคือร่องรอยระดับลาวาที่ค่อย ๆ ลดลง เลยหินเต่าที่มีรูปร่างเหมือนเกาะเชจูไปจะพบเสาลาวาสูง 7.6 เมตร ภายในเย็นแม้ในฤดูร้อน พื้นเปียกและขรุขระ
  id:
    name: Gua Lava Manjanggul
    description: Anda sedang berjalan di bekas aliran lava. Permukaannya mengeras sementara bagian dalam yang cair mengalir pergi, menyisakan terowongan sepanjang kira-kira 7,4 kilometer yang di beberapa titik tingginya lebih dari dua puluh meter. Jalur pengunjung mencakup sekitar satu kilometer gua Warisan Dunia dalam sistem Geomunoreum ini. Garis mendatar di dinding merekam surutnya lava. Setelah Batu Kura-kura yang berbentuk seperti Jeju, berdiri pilar lava setinggi 7,6 meter. Udaranya dingin bahkan pada musim panas, dan lantainya basah serta tidak rata.
