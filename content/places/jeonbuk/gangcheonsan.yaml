id: tour-126249
region: jeonbuk
lat: 35.408786
lng: 127.067496
address: 전북특별자치도 순창군 팔덕면 강천산길 97
importance: 2
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 강천산 군립공원
    description: 봉우리는 600미터 안팎으로 높지 않지만, 바위 절벽 사이의 골짜기가 깊어 큰 산에 든 느낌을 줍니다. 1981년 한국의 첫 군립공원이 되었습니다. 계곡을 따라가는 흙길이 넓고 완만해 신을 벗고 맨발로 걷는 사람이 많습니다. 입구 가까이의 병풍폭포와 작은 절 강천사를 지나면 구장군폭포에 이릅니다. 도중에 계단을 오르면 협곡 위에 걸린 붉은 구름다리를 건널 수 있습니다. 11월 초에는 물가를 따라 단풍이 가장 곱게 물듭니다.
  en:
    name: Gangcheonsan County Park
    description: The peaks reach only about six hundred metres, but the gorge between their rock walls is deep enough to suggest a much bigger mountain. In 1981 this became Korea's first county park. The earthen path beside the stream is so broad and gentle that many people walk it barefoot. It passes Byeongpung Falls and little Gangcheonsa Temple on the way to Gujanggun Falls. A side stairway climbs to a red suspension bridge across the ravine. The waterside maples are at their brightest in early November.
  ja:
    name: 剛泉山郡立公園
    description: 峰の高さは600メートルほどですが、岩壁の間の谷が深く、大きな山に分け入った気分になります。1981年に韓国初の郡立公園となりました。渓流沿いの土の道は広くなだらかで、靴を脱いではだしで歩く人も多くいます。屏風滝と小さな剛泉寺を過ぎると、九将軍滝に着きます。途中で階段を上れば、峡谷に架かる赤いつり橋を渡れます。水辺の紅葉が最も鮮やかになるのは11月上旬です。
  zh-Hans:
    name: 刚泉山郡立公园
    description: 这里的山峰只有六百米上下，岩壁间的峡谷却十分幽深，让人仿佛走进了大山。1981年，它成为韩国第一座郡立公园。溪边的土路宽阔平缓，许多人干脆脱鞋赤脚而行。沿途经过屏风瀑布和小小的刚泉寺，最后到达九将军瀑布。中途登上一段台阶，还可以走过横跨峡谷的红色吊桥。十一月上旬，水边的枫叶最为绚丽。
  es:
    name: Parque Comarcal Gangcheonsan
    description: Las cumbres rondan apenas los seiscientos metros, pero la garganta entre sus paredes de roca es tan honda que sugiere una montaña mucho mayor. En 1981 se convirtió en el primer parque comarcal de Corea. El camino de tierra junto al arroyo es tan ancho y suave que muchos lo recorren descalzos. Pasa por la cascada Byeongpung y el pequeño templo Gangcheonsa antes de llegar a la cascada Gujanggun. Una escalera lateral sube a un puente colgante rojo sobre el barranco. Los arces de la orilla lucen más a principios de noviembre.
  pt:
    name: Parque Municipal Gangcheonsan
    description: Os picos mal passam dos seiscentos metros, mas o desfiladeiro entre os paredões é tão fundo que sugere uma montanha bem maior. Em 1981, este se tornou o primeiro parque natural de condado da Coreia. O caminho de terra ao lado do riacho é tão largo e suave que muitos o percorrem descalços. Ele passa pela cachoeira Byeongpung e pelo pequeno templo Gangcheonsa até a cachoeira Gujanggun. Uma escada lateral sobe a uma ponte pênsil vermelha sobre a ravina. Os bordos à beira da água ficam mais vivos no início de novembro.
  vi:
    name: Công viên huyện Gangcheonsan
    description: Các đỉnh chỉ cao khoảng sáu trăm mét, nhưng hẻm núi giữa những vách đá sâu đến mức khiến ta ngỡ đang ở một ngọn núi lớn. Năm 1981, nơi đây thành công viên cấp huyện đầu tiên của Hàn Quốc. Đường đất ven suối rộng và thoải nên nhiều người cởi giày đi chân trần. Lối đi qua thác Byeongpung và ngôi chùa nhỏ Gangcheonsa rồi tới thác Gujanggun. Một nhánh bậc thang dẫn lên cầu treo đỏ bắc ngang khe núi. Hàng phong ven nước rực rỡ nhất vào đầu tháng mười một.
  th:
    name: อุทยานคังชอนซาน
    description: ยอดเขาสูงเพียงราวหกร้อยเมตร แต่หุบระหว่างผนังหินลึกจนรู้สึกเหมือนอยู่ในภูเขาใหญ่ ที่นี่เป็นอุทยานระดับอำเภอแห่งแรกของเกาหลีเมื่อ ค.ศ. 1981 ทางดินเลียบลำธารกว้างและลาดน้อยจนหลายคนถอดรองเท้าเดิน เส้นทางผ่านน้ำตกพยองพุงและวัดคังชอนซาเล็ก ๆ ไปจนถึงน้ำตกคูจังกุน ระหว่างทางมีบันไดขึ้นสู่สะพานแขวนสีแดงที่ทอดข้ามหุบเขา ใบเมเปิลริมน้ำจะสีสดที่สุดในช่วงต้นเดือนพฤศจิกายน
  id:
    name: Taman Kabupaten Gangcheonsan
    description: Puncaknya hanya sekitar enam ratus meter, tetapi ngarai di antara dinding batunya begitu dalam sehingga terasa seperti gunung besar. Pada 1981, tempat ini menjadi taman alam tingkat kabupaten pertama di Korea. Jalan tanah di sisi sungai lebar dan landai, sehingga banyak orang menapakinya tanpa alas kaki. Jalurnya melewati Air Terjun Byeongpung dan Kuil Gangcheonsa yang mungil menuju Air Terjun Gujanggun. Tangga samping naik ke jembatan gantung merah di atas jurang. Mapel di tepi air paling cerah pada awal November.
