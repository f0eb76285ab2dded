id: tour-1769697
region: gangwon
lat: 37.688135
lng: 127.886729
address: 강원특별자치도 홍천군 홍천읍 갈마곡리
importance: 2
startDate: '2027-01-08'
endDate: '2027-01-24'
texts:
  ko:
    name: 홍천강 꽁꽁축제
    description: 홍천강이 꽁꽁 얼 무렵 열리는 이 축제의 주인공은 고장 특산물인 6년근 인삼을 먹여 키운 송어입니다. 얼음판이나 부교에서 낚을 수 있고, 아이들은 물고기가 훤히 보이는 실내 낚시터를 좋아합니다. 잡은 송어를 회나 구이로 맛본 뒤에는 초가집 사이에서 민속놀이를 하고 얼음썰매도 타 보시기 바랍니다.
  en:
    name: Hongcheongang River Ice Festival
    description: The stars of this festival on the frozen Hongcheongang River are trout raised on the local specialty, six-year-old ginseng. Fish from the ice or a floating pier, while children enjoy an indoor pool where they can see their target. Eat your catch raw or grilled, then try an ice sled and folk games among the thatched huts.
  ja:
    name: 洪川江コンコン祭り
    description: 洪川江がかちかちに凍るころに開かれる祭りで、主役は特産の六年根高麗人参を与えて育てたマスです。氷の上や浮き橋から釣ることができ、子どもには魚がよく見える屋内の釣り場が人気です。釣ったマスを刺身や焼き魚で味わったら、わらぶきの家の間で昔の遊びをしたり、氷ぞりに乗ったりしてみてください。
  zh-Hans:
    name: 洪川江冰冻节
    description: 洪川江封冻时举办的这个节日，主角是用当地特产六年根人参喂大的鳟鱼。可以在冰面或浮桥上垂钓，孩子们则喜欢能看清鱼儿的室内钓场。把钓到的鱼做成生鱼片或烤鱼尝过之后，再去坐坐冰橇，在茅草屋之间玩玩民俗游戏。
  es:
    name: Festival del Hielo del Río Hongcheongang
    description: Las protagonistas de esta fiesta sobre el helado río Hongcheongang son truchas alimentadas con la especialidad local, el ginseng de seis años. Se pesca desde el hielo o un muelle flotante, y los niños disfrutan de un estanque cubierto donde ven a su presa. Coma su captura cruda o asada y pruebe luego el trineo y los juegos populares entre cabañas de paja.
  pt:
    name: Festival do Gelo do Rio Hongcheongang
    description: As estrelas desta festa no rio Hongcheongang congelado são trutas alimentadas com a especialidade local, o ginseng de seis anos. Pesca-se no gelo ou em um píer flutuante, e as crianças adoram o tanque coberto, onde enxergam o peixe. Coma o que pescou, cru ou grelhado, e depois experimente o trenó e os jogos tradicionais entre cabanas de palha.
  vi:
    name: Lễ hội băng sông Hongcheongang
    description: Nhân vật chính của lễ hội trên sông Hongcheongang đóng băng là cá hồi nuôi bằng nhân sâm sáu năm tuổi, đặc sản địa phương. Bạn có thể câu trên mặt băng hoặc cầu phao, còn trẻ em thích hồ trong nhà vì nhìn rõ cá. Ăn gỏi hay cá nướng xong, hãy thử xe trượt băng và trò chơi dân gian giữa những mái nhà tranh.
  th:
    name: เทศกาลน้ำแข็งแม่น้ำฮงชอนกัง
    description: พระเอกของเทศกาลบนแม่น้ำฮงชอนกังที่เป็นน้ำแข็งคือปลาเทราต์ซึ่งเลี้ยงด้วยโสมอายุหกปี ของขึ้นชื่อประจำถิ่น ตกปลาได้ทั้งบนลานน้ำแข็งและสะพานลอยน้ำ ส่วนเด็ก ๆ ชอบบ่อในร่มที่มองเห็นตัวปลา ชิมปลาที่ตกได้แบบสดหรือย่าง แล้วไปเล่นเลื่อนน้ำแข็งและการละเล่นพื้นบ้านท่ามกลางกระท่อมมุงฟาง
  id:
    name: Festival Es Sungai Hongcheongang
    description: Bintang festival di Sungai Hongcheongang yang beku ini adalah trout yang diberi pakan ginseng enam tahun, hasil khas setempat. Anda bisa memancing dari atas es atau dermaga apung, sedangkan anak-anak menyukai kolam dalam ruangan karena ikannya terlihat. Santap tangkapan Anda mentah atau dibakar, lalu cobalah kereta luncur es dan permainan rakyat di antara pondok jerami.
