id: tour-129617
region: jeju
lat: 33.253
lng: 126.6227
address: 제주특별자치도 서귀포시 쇠소깍로 104
importance: 2
category: nature
placeType: valley
designation: scenic-site
petPolicy: partial
texts:
  ko:
    name: 쇠소깍
    description: 한라산에서 내려온 효돈천이 바다에 닿기 직전, 민물과 바닷물이 섞여 깊은 청록색 못을 이룹니다. 제주말로 쇠는 소, 소는 웅덩이, 깍은 끝을 뜻합니다. 양쪽의 회색 암벽은 굳은 용암을 물이 오랜 세월 깎아 낸 것이고, 그 위로 소나무가 가지를 드리웁니다. 산책로에서 내려다보면 제주의 전통 뗏목인 테우가 줄을 따라 천천히 움직이기도 합니다. 물길 끝에는 검은 모래 해변이 있고, 둘레의 마을은 감귤 산지로 이름나 있습니다.
  en:
    name: Soesokkak Estuary
    description: Just before the Hyodoncheon stream ends its journey from Hallasan, fresh and salt water mingle in a deep blue-green pool. The name joins the Jeju words for cow, pond and end. The grey walls on either side are hardened lava, sculpted by water and overhung with pines. From the path above, you may see a teu, the island's traditional raft, being pulled slowly along a rope. The channel opens onto a black sand beach, and the surrounding village is known for its tangerines.
  ja:
    name: セソカク
    description: 漢拏山から下ってきた孝敦川が海に出る直前、淡水と海水が混じり合って深い青緑色の淵をつくります。名前は、牛、淵、端を意味する済州の言葉をつなげたものです。両側の灰色の岩壁は固まった溶岩を水が削ったもので、その上に松が枝を伸ばしています。遊歩道から見下ろすと、島の伝統的ないかだ、テウが綱を伝ってゆっくり進む姿に出会えることもあります。水路の先は黒い砂浜で、周りの村はミカンの産地として知られています。
  zh-Hans:
    name: 牛沼河口
    description: 发源于汉拏山的孝敦川即将入海时，淡水与海水交汇，形成一泓青绿色的深潭。它的名字由济州方言中的牛、水潭和尽头三个词连成。两岸灰色的岩壁是凝固的熔岩，经流水长年雕琢，上方有松枝低垂。从步道向下看，有时能见到济州的传统木筏顺着绳索缓缓移动。水道尽头是一片黑沙滩，周围的村庄则以盛产柑橘闻名。
  es:
    name: Estuario de Soesokkak
    description: Justo antes de que el arroyo Hyodoncheon termine su viaje desde el Hallasan, el agua dulce y la salada se mezclan en una honda poza verdeazulada. El nombre une las palabras de Jeju para vaca, estanque y final. Las paredes grises son lava endurecida, esculpida por el agua y sombreada por pinos. Desde el sendero quizá vea un teu, la balsa tradicional de la isla, avanzar despacio a lo largo de una cuerda. El cauce se abre a una playa de arena negra, y el pueblo vecino es conocido por sus mandarinas.
  pt:
    name: Estuário de Soesokkak
    description: Pouco antes de o riacho Hyodoncheon terminar sua descida do Hallasan, a água doce e a salgada se misturam em um poço fundo, verde-azulado. O nome junta as palavras de Jeju para vaca, lagoa e fim. Os paredões cinzentos são lava endurecida, esculpida pela água e sombreada por pinheiros. Da trilha, talvez você veja um teu, a jangada tradicional da ilha, puxado devagar ao longo de uma corda. O canal se abre para uma praia de areia preta, e o povoado ao redor é conhecido pelas tangerinas.
  vi:
    name: Cửa sông Soesokkak
    description: Ngay trước khi suối Hyodoncheon kết thúc hành trình từ núi Hallasan, nước ngọt và nước mặn hòa vào nhau thành một vực sâu xanh biếc. Cái tên ghép từ ba tiếng Jeju chỉ con bò, vũng nước và điểm cuối. Vách xám hai bên là dung nham đông cứng được nước bào gọt, bên trên thông rủ bóng. Từ lối đi trên cao, bạn có thể thấy teu, chiếc bè truyền thống của đảo, được kéo chầm chậm theo sợi dây. Dòng nước mở ra bãi cát đen, còn ngôi làng quanh đây nổi tiếng với quýt.
  th:
    name: ปากน้ำเซโซกัก
    description: ก่อนที่ลำธารฮโยดนชอนจะสิ้นสุดการเดินทางจากฮัลลาซาน น้ำจืดกับน้ำเค็มผสมกันเป็นวังน้ำลึกสีเขียวอมฟ้า ชื่อนี้มาจากคำถิ่นเชจูสามคำที่แปลว่าวัว แอ่งน้ำ และปลายทาง ผนังหินสีเทาสองฝั่งคือลาวาแข็งที่ถูกน้ำกัดเซาะ มีกิ่งสนโน้มอยู่ด้านบน จากทางเดินอาจเห็นเทอู แพดั้งเดิมของเกาะ เคลื่อนช้า ๆ ไปตามเชือก ปลายร่องน้ำเปิดสู่หาดทรายดำ และหมู่บ้านโดยรอบก็ขึ้นชื่อเรื่องส้ม
  id:
    name: Muara Soesokkak
    description: Tepat sebelum Sungai Hyodoncheon mengakhiri perjalanannya dari Hallasan, air tawar dan air asin berbaur dalam lubuk hijau kebiruan. Namanya menggabungkan kata Jeju untuk sapi, kolam, dan ujung. Dinding kelabu di kedua sisi adalah lava beku yang dipahat air dan dinaungi pinus. Dari jalur di atas, Anda mungkin melihat teu, rakit tradisional pulau ini, ditarik perlahan menyusuri tali. Alurnya bermuara di pantai berpasir hitam, dan desa di sekitarnya terkenal akan jeruk keproknya.
