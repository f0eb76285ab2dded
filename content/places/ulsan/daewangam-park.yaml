id: tour-127515
region: ulsan
lat: 35.490459
lng: 129.435275
address: 울산광역시 동구 등대로 95
importance: 3
category: nature
placeType: coast
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 대왕암공원
    description: 백 년 넘은 소나무 숲길을 600미터쯤 걸으면 갑자기 바다가 열리고 황톳빛 바위 무리가 나타납니다. 전설에 따르면 신라 문무왕의 왕비도 남편처럼 나라를 지키는 용이 되어 이 바위 아래 잠겼습니다. 다리를 건너 대왕암 꼭대기까지 갈 수 있으며, 육지에서 해가 가장 일찍 뜨는 곳 가운데 하나입니다. 숲 끝에는 1906년부터 뱃길을 밝혀 온 울기등대가 있습니다. 북쪽 해안의 출렁다리에서는 일산해수욕장과 조선소의 크레인이 함께 보입니다.
  en:
    name: Daewangam Park
    description: After some six hundred metres of century-old pines, the path opens suddenly onto the sea and a mass of ochre rocks. Legend says that King Munmu's queen, like her husband, became a dragon to guard Silla and sank beneath them. A footbridge leads to the top of the outcrop, one of the first places on the mainland to catch the sunrise. Ulgi Lighthouse has guided ships from here since 1906. From the suspension bridge on the northern shore, you can see both Ilsan Beach and the shipyard cranes.
  ja:
    name: 大王岩公園
    description: 樹齢百年を超える松の道を600メートルほど歩くと、急に海が開け、黄土色の岩の群れが現れます。伝説では、新羅の文武王の妃も夫と同じく国を守る龍となり、この岩の下に沈んだといいます。橋を渡って岩の頂まで行くことができ、本土で最も早く日が昇る場所の一つです。森の端では、蔚気灯台が1906年から航路を照らしてきました。北側の海岸のつり橋からは、日山海水浴場と造船所のクレーンが一緒に見えます。
  zh-Hans:
    name: 大王岩公园
    description: 在百年松林中走上约六百米，眼前豁然出现大海和一片赭黄色的巨岩。传说新罗文武王的王妃也像丈夫一样化作护国之龙，潜入了这片岩石之下。过桥可以一直走到岩顶，这里是韩国本土最早迎来日出的地方之一。树林尽头的蔚气灯塔自1906年起为船只引航。站在北岸的吊桥上，日山海水浴场和造船厂的起重机可以尽收眼底。
  es:
    name: Parque Daewangam
    description: Tras unos seiscientos metros de pinos centenarios, el sendero se abre de pronto al mar y a una masa de rocas ocres. Cuenta la leyenda que la esposa del rey Munmu se convirtió, como él, en dragón protector de Silla y se hundió bajo ellas. Una pasarela lleva a lo alto del peñón, uno de los primeros puntos de la península en ver el amanecer. El faro de Ulgi guía barcos desde 1906. Desde el puente colgante de la orilla norte se ven la playa de Ilsan y las grúas del astillero.
  pt:
    name: Parque Daewangam
    description: Depois de uns seiscentos metros de pinheiros centenários, a trilha se abre de repente para o mar e para um maciço de rochas ocre. Diz a lenda que a esposa do rei Munmu virou, como ele, um dragão protetor de Silla e mergulhou sob elas. Uma passarela leva ao alto do rochedo, um dos primeiros pontos da península a ver o sol nascer. O Farol de Ulgi guia navios desde 1906. Da ponte pênsil na costa norte, veem-se a Praia de Ilsan e os guindastes do estaleiro.
  vi:
    name: Công viên Daewangam
    description: Sau chừng sáu trăm mét rừng thông trăm tuổi, lối đi bất ngờ mở ra biển và một quần thể đá màu vàng đất. Truyền thuyết kể vương hậu của vua Munmu cũng hóa rồng bảo vệ Silla như chồng và lặn xuống dưới khối đá này. Cầu đi bộ dẫn lên đỉnh ghềnh, một trong những nơi đón bình minh sớm nhất trên đất liền. Hải đăng Ulgi dẫn đường cho tàu thuyền từ năm 1906. Từ cầu treo ở bờ bắc, bạn thấy cả bãi biển Ilsan lẫn cần cẩu của xưởng đóng tàu.
  th:
    name: สวนแทวังอัม
    description: เดินผ่านป่าสนอายุร้อยปีราวหกร้อยเมตร ทางจะเปิดออกสู่ทะเลและกลุ่มหินสีเหลืองดินในทันที ตำนานเล่าว่ามเหสีของพระเจ้ามุนมูกลายเป็นมังกรพิทักษ์ชิลลาเช่นเดียวกับพระสวามี และจมลงใต้หินเหล่านี้ สะพานคนเดินพาไปถึงยอดโขดหิน ซึ่งเป็นจุดที่เห็นอาทิตย์ขึ้นเร็วที่สุดแห่งหนึ่งบนแผ่นดินใหญ่ ประภาคารอุลกีนำทางเรือมาตั้งแต่ ค.ศ. 1906 จากสะพานแขวนฝั่งเหนือจะเห็นทั้งหาดอิลซานและปั้นจั่นของอู่ต่อเรือ
  id:
    name: Taman Daewangam
    description: Setelah sekitar enam ratus meter melewati pinus berusia seabad, jalan setapak tiba-tiba terbuka ke laut dan gugusan batu kuning kecokelatan. Menurut legenda, permaisuri Raja Munmu menjadi naga penjaga Silla seperti suaminya dan menyelam ke bawah batu ini. Jembatan membawa Anda ke puncak karang, salah satu tempat pertama di daratan utama yang disinari matahari terbit. Mercusuar Ulgi memandu kapal sejak 1906. Dari jembatan gantung di pesisir utara, tampak Pantai Ilsan sekaligus derek galangan kapal.
