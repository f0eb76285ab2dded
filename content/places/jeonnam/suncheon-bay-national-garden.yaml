id: tour-1919548
region: jeonnam
lat: 34.928603
lng: 127.499699
address: 전남 순천시 국가정원1호길 47
importance: 3
category: nature
placeType: garden
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 순천만국가정원
    description: 이 정원은 도시가 순천만 습지 쪽으로 번지는 것을 막으려고 만든 완충 지대입니다. 2013년 국제정원박람회장으로 문을 열었고, 뒤이어 한국의 첫 국가정원이 되었습니다. 약 90헥타르의 터에 여러 나라의 정원과 철마다 바뀌는 꽃밭이 동천 양쪽으로 이어집니다. 찰스 젱크스가 설계한 호수정원부터 둘러보시기 바랍니다. 나선형 길이 감아 오르는 잔디 언덕은 순천의 산을, 호수를 가로지르는 다리는 도심을 흐르는 강을 나타냅니다.
  en:
    name: Suncheon Bay National Garden
    description: "This garden has a practical purpose: it keeps the city from spreading toward the wetlands downstream. Opened for an international garden exposition in 2013, it became Korea's first national garden. Some ninety hectares on both banks of the Dongcheon stream hold gardens from many countries and flower beds replanted with the seasons. Begin at the Lake Garden, designed by Charles Jencks. Its grassy mounds, wound with spiral paths, represent Suncheon's hills, and the bridge across the water stands for the city's river."
  ja:
    name: 順天湾国家庭園
    description: この庭園には、市街地が下流の湿地へ広がるのを食い止めるという役目があります。2013年の国際庭園博覧会の会場として開かれ、のちに韓国初の国家庭園になりました。東川の両岸にまたがる約90ヘクタールの敷地に、各国の庭園と季節ごとに植え替えられる花壇が続きます。まずはチャールズ・ジェンクスが設計した湖水庭園へどうぞ。らせんの小道が巻く芝の丘は順天の山々を、湖を渡る橋は街を流れる川を表しています。
  zh-Hans:
    name: 顺天湾国家庭园
    description: 这座庭园有一项实际的使命：挡住城市向下游湿地扩张的脚步。它于2013年作为国际庭园博览会的会场开放，后来成为韩国第一座国家庭园。园区横跨东川两岸，占地约九十公顷，分布着各国风格的庭园和随季节更换的花圃。建议从查尔斯·詹克斯设计的湖水庭园看起。螺旋小径环绕的草丘象征顺天的群山，横跨湖面的桥则代表穿城而过的河流。
  es:
    name: Jardín Nacional de la Bahía de Suncheon
    description: 'Este jardín cumple una función práctica: impide que la ciudad avance hacia los humedales río abajo. Abierto para una exposición internacional de jardinería en 2013, se convirtió en el primer jardín nacional de Corea. Unas noventa hectáreas a ambos lados del río Dongcheon reúnen jardines de muchos países y parterres que cambian con las estaciones. Empiece por el Jardín del Lago, diseñado por Charles Jencks. Sus lomas de césped con senderos en espiral representan los montes de Suncheon, y el puente sobre el agua, el río de la ciudad.'
  pt:
    name: Jardim Nacional da Baía de Suncheon
    description: 'Este jardim tem uma função prática: impede que a cidade avance sobre as áreas úmidas rio abaixo. Aberto para uma exposição internacional de jardins em 2013, tornou-se o primeiro jardim nacional da Coreia. Cerca de noventa hectares nas duas margens do rio Dongcheon reúnem jardins de vários países e canteiros renovados a cada estação. Comece pelo Jardim do Lago, projetado por Charles Jencks. Os morros gramados, com caminhos em espiral, representam os montes de Suncheon, e a ponte sobre a água simboliza o rio da cidade.'
  vi:
    name: Vườn cảnh quốc gia Vịnh Suncheon
    description: 'Khu vườn này có một nhiệm vụ thiết thực: ngăn thành phố lan về phía vùng đất ngập nước ở hạ lưu. Mở cửa cho triển lãm vườn quốc tế năm 2013, nơi đây trở thành vườn cảnh cấp quốc gia đầu tiên của Hàn Quốc. Khoảng chín mươi hecta hai bên sông Dongcheon quy tụ vườn của nhiều nước và các luống hoa thay theo mùa. Hãy bắt đầu từ Vườn Hồ do Charles Jencks thiết kế. Những đồi cỏ có lối đi xoắn ốc tượng trưng cho núi của Suncheon, còn cây cầu vắt qua hồ là dòng sông của thành phố.'
  th:
    name: สวนแห่งชาติอ่าวซุนชอน
    description: สวนแห่งนี้มีหน้าที่สำคัญคือกั้นไม่ให้เมืองขยายไปถึงพื้นที่ชุ่มน้ำปลายน้ำ เปิดครั้งแรกเพื่อจัดมหกรรมสวนนานาชาติใน ค.ศ. 2013 และต่อมาได้เป็นสวนแห่งชาติแห่งแรกของเกาหลี พื้นที่ราวเก้าสิบเฮกตาร์บนสองฝั่งลำน้ำทงชอนมีสวนของหลายประเทศและแปลงดอกไม้ที่เปลี่ยนตามฤดู แนะนำให้เริ่มที่สวนทะเลสาบซึ่งออกแบบโดยชาลส์ เจงส์ เนินหญ้าที่มีทางเดินวนเป็นเกลียวแทนภูเขาของซุนชอน ส่วนสะพานข้ามผืนน้ำแทนแม่น้ำที่ไหลผ่านเมือง
  id:
    name: Kebun Nasional Teluk Suncheon
    description: 'Taman ini punya tugas praktis: menahan kota agar tidak meluas ke lahan basah di hilir. Dibuka untuk pameran taman internasional pada 2013, tempat ini menjadi taman hias nasional pertama Korea. Lahan sekitar sembilan puluh hektare di kedua tepi Sungai Dongcheon memuat taman dari berbagai negara dan petak bunga yang berganti tiap musim. Mulailah dari Taman Danau rancangan Charles Jencks. Bukit-bukit rumput berjalur spiral melambangkan pegunungan Suncheon, sedangkan jembatan di atas air mewakili sungai yang membelah kota.'
