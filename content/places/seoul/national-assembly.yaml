id: tour-126827
region: seoul
lat: 37.529424
lng: 126.91663
address: 서울특별시 영등포구 의사당대로 1
importance: 2
category: culture
placeType: landmark
era: modern
texts:
  ko:
    name: 국회의사당
    description: 대한민국 국회는 1975년부터 여의도의 이 건물에서 법을 만들어 왔습니다. 건물의 생김새에는 의회가 할 일이 담겨 있습니다. 둘레의 기둥 스물네 개는 24절기이자 국민의 다양한 의견을, 앞면의 여덟 개는 옛 팔도를 뜻합니다. 그 의견이 토론을 거쳐 하나로 모인다는 뜻의 돔은 지름 64미터에 무게가 천 톤입니다. 처음에는 붉은 구릿빛이었지만 세월이 지나 녹색이 되었습니다. 본회의장은 예약하면 참관할 수 있고, 뒤편 길은 봄에 벚꽃으로 가득합니다.
  en:
    name: National Assembly Building
    description: South Korea's parliament has made its laws here on Yeouido since 1975, and the architecture spells out its task. The twenty-four columns represent the traditional divisions of the year and the people's many opinions, with the eight in front standing for the historic provinces. The dome, sixty-four metres across and weighing a thousand tons, shows those opinions coming together through debate. Its copper was reddish before it weathered green. The main chamber can be visited by reservation, and cherry blossoms fill the road behind in spring.
  ja:
    name: 国会議事堂
    description: 韓国の国会は1975年から汝矣島のこの建物で法律を作っており、その姿には議会の務めが込められています。24本の柱は二十四節気と国民の多様な意見を、正面の8本はかつての八道を表します。直径64メートル、重さ千トンのドームは、意見が討論を経て一つにまとまることの象徴です。当初は赤い銅の色でしたが、年月とともに緑に変わりました。本会議場は予約すれば見学でき、裏手の道は春になると桜で埋まります。
  zh-Hans:
    name: 国会议事堂
    description: 自1975年起，韩国国会就在汝矣岛的这座建筑里立法，建筑本身也寓意着议会的职责。二十四根立柱代表二十四节气和国民的各种意见，正面的八根象征昔日的八道。直径六十四米、重一千吨的穹顶，表示这些意见经过讨论汇聚为一。穹顶的铜板起初是红色的，年深日久才变成绿色。会议大厅可预约参观，楼后的道路每到春天便开满樱花。
  es:
    name: Edificio de la Asamblea Nacional
    description: El Parlamento surcoreano legisla aquí, en Yeouido, desde 1975, y la arquitectura explica su tarea. Las veinticuatro columnas representan las divisiones tradicionales del año y las diversas opiniones del pueblo; las ocho del frente, las provincias históricas. La cúpula, de sesenta y cuatro metros de diámetro y mil toneladas, simboliza la unión de esas opiniones mediante el debate. Su cobre era rojizo antes de volverse verde. El salón de plenos se visita con reserva, y en primavera los cerezos en flor llenan la calle de atrás.
  pt:
    name: Edifício da Assembleia Nacional
    description: O parlamento sul-coreano legisla aqui, em Yeouido, desde 1975, e a arquitetura explica sua tarefa. As vinte e quatro colunas representam as divisões tradicionais do ano e as diversas opiniões do povo; as oito da frente, as províncias históricas. A cúpula, com sessenta e quatro metros de diâmetro e mil toneladas, simboliza a união dessas opiniões pelo debate. Seu cobre era avermelhado antes de ficar verde. O plenário pode ser visitado com reserva, e na primavera as cerejeiras floridas tomam a rua de trás.
  vi:
    name: Tòa nhà Quốc hội Hàn Quốc
    description: Quốc hội Hàn Quốc làm luật tại tòa nhà trên đảo Yeouido này từ năm 1975, và kiến trúc nói lên nhiệm vụ ấy. Hai mươi bốn cột tượng trưng cho các tiết khí và những ý kiến đa dạng của người dân, tám cột phía trước ứng với tám đạo xưa. Mái vòm đường kính sáu mươi bốn mét, nặng một nghìn tấn, thể hiện các ý kiến hội tụ qua tranh luận. Lớp đồng vốn màu đỏ, lâu ngày mới ngả xanh. Có thể đặt trước để thăm phòng họp chính, còn con đường phía sau ngập hoa anh đào vào mùa xuân.
  th:
    name: อาคารรัฐสภาเกาหลีใต้
    description: รัฐสภาเกาหลีใต้ตรากฎหมายในอาคารบนเกาะยออีโดนี้มาตั้งแต่ ค.ศ. 1975 และสถาปัตยกรรมก็สื่อถึงหน้าที่นั้น เสายี่สิบสี่ต้นแทนช่วงฤดูกาลตามปฏิทินโบราณและความเห็นอันหลากหลายของประชาชน แปดต้นด้านหน้าแทนแปดมณฑลในอดีต โดมกว้างหกสิบสี่เมตรหนักหนึ่งพันตันหมายถึงความเห็นที่รวมเป็นหนึ่งผ่านการอภิปราย เดิมทองแดงมีสีแดงก่อนกลายเป็นสีเขียวตามกาลเวลา ห้องประชุมใหญ่เข้าชมได้เมื่อจองล่วงหน้า ส่วนถนนด้านหลังเต็มไปด้วยซากุระในฤดูใบไม้ผลิ
  id:
    name: Gedung Majelis Nasional
    description: Parlemen Korea Selatan menyusun undang-undang di Yeouido ini sejak 1975, dan arsitekturnya menggambarkan tugas itu. Dua puluh empat pilar mewakili pembagian musim tradisional serta beragam pendapat rakyat, dengan delapan di depan melambangkan provinsi lama. Kubahnya, berdiameter enam puluh empat meter dan berbobot seribu ton, menandakan pendapat yang menyatu lewat perdebatan. Tembaganya semula kemerahan sebelum menghijau dimakan cuaca. Ruang sidang utama dapat dikunjungi dengan reservasi, dan sakura memenuhi jalan di belakangnya pada musim semi.
