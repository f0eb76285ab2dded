id: tour-125785
region: gangwon
lat: 37.175274
lng: 128.44461
address: 강원 영월군 남면 광천리
importance: 3
category: history
placeType: historic-site
designation: scenic-site
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 청령포
    description: 삼면은 강물이 휘감고 남은 한쪽은 절벽이 막아, 지금도 배를 타야 들어갈 수 있습니다. 숙부에게 왕위를 빼앗긴 어린 단종은 1457년 이 담장 없는 감옥으로 유배되었습니다. 그해 여름 홍수로 읍내에 거처를 옮겼고 가을에 죽음을 맞았습니다. 복원된 거처를 지나 솔숲으로 들어가면 600년쯤 된 관음송이 있습니다. 단종이 갈라진 줄기에 걸터앉곤 했다고 전하며, 이름은 그의 슬픈 모습을 보고 울음소리를 들은 나무라는 뜻입니다.
  en:
    name: Cheongnyeongpo
    description: A river loops around three sides of this place and cliffs close the fourth, so even today you arrive by boat. The young King Danjong, deposed by his uncle, was sent to this prison without walls in 1457. A summer flood forced his removal to town, where he was put to death that autumn. Beyond his reconstructed lodging stands Gwaneumsong, a pine about six hundred years old. He is said to have sat in its fork, and its name means the tree that saw and heard his grief.
  ja:
    name: 清泠浦
    description: 三方を川が巡り、残る一方を崖がふさぐため、今も船でしか渡れません。叔父に王位を奪われた幼い端宗は、1457年にこの塀のない牢獄へ流されました。その夏の洪水で町へ移され、秋に命を絶たれました。復元された住まいを過ぎて松林に入ると、樹齢およそ600年の観音松があります。端宗はその二股の幹に腰かけていたと伝えられ、名前は王の悲しむ姿を見て、その声を聞いた木という意味です。
  zh-Hans:
    name: 清泠浦
    description: 这里三面江水环绕，一面是峭壁，至今仍要乘船才能进入。1457年，被叔父夺去王位的少年端宗被流放到这座没有围墙的牢狱。那年夏天发了洪水，他被迁往城里，秋天便遭杀害。经过复原的居所走进松林，有一棵树龄约六百年的观音松。相传端宗常坐在它分叉的树干上，树名的意思是看过他的愁容、听过他的哭声。
  es:
    name: Cheongnyeongpo
    description: Un río rodea este paraje por tres lados y un precipicio cierra el cuarto, de modo que aún hoy se llega en barca. El joven rey Danjong, depuesto por su tío, fue enviado a esta cárcel sin muros en 1457. Una crecida estival obligó a trasladarlo al pueblo, donde lo ejecutaron aquel otoño. Más allá de su vivienda reconstruida se alza Gwaneumsong, un pino de unos seiscientos años. Cuentan que se sentaba en su horquilla, y el nombre significa el árbol que vio y oyó su pena.
  pt:
    name: Cheongnyeongpo
    description: Um rio contorna este lugar por três lados e um penhasco fecha o quarto, de modo que até hoje se chega de barco. O jovem rei Danjong, deposto pelo tio, foi mandado para esta prisão sem muros em 1457. Uma cheia de verão forçou sua transferência para a vila, onde foi executado naquele outono. Depois da moradia reconstruída fica Gwaneumsong, um pinheiro de cerca de seiscentos anos. Contam que ele se sentava na forquilha do tronco, e o nome significa a árvore que viu e ouviu sua dor.
  vi:
    name: Cheongnyeongpo
    description: Sông bao quanh ba mặt, mặt còn lại là vách đá, nên đến nay vẫn phải đi thuyền mới vào được. Năm 1457, vị vua trẻ Danjong bị chú cướp ngôi và đày đến nhà ngục không tường này. Trận lũ mùa hè buộc ông chuyển vào thị trấn, rồi ông bị xử tử ngay mùa thu ấy. Qua ngôi nhà được phục dựng là cây thông Gwaneumsong khoảng sáu trăm tuổi. Tương truyền ông hay ngồi ở chạc cây, và tên cây nghĩa là đã thấy và nghe nỗi buồn của nhà vua.
  th:
    name: ช็องนย็องโพ
    description: ที่นี่มีแม่น้ำโอบสามด้านและหน้าผาปิดอีกด้าน ทุกวันนี้จึงยังต้องนั่งเรือเข้ามา พระเจ้าทันจงผู้ทรงพระเยาว์และถูกพระปิตุลาชิงบัลลังก์ ถูกเนรเทศมายังคุกไร้กำแพงนี้ใน ค.ศ. 1457 น้ำท่วมในฤดูร้อนทำให้ต้องย้ายเข้าเมือง และถูกปลงพระชนม์ในฤดูใบไม้ร่วงปีนั้น ถัดจากที่ประทับจำลองมีต้นสนควานึมซงอายุราวหกร้อยปี เล่ากันว่าพระองค์มักประทับบนง่ามไม้ ชื่อของมันหมายถึงต้นไม้ที่ได้เห็นและได้ยินความโศกของพระองค์
  id:
    name: Cheongnyeongpo
    description: Sungai melingkari tiga sisi tempat ini dan tebing menutup sisi keempat, sehingga sampai sekarang orang datang dengan perahu. Raja muda Danjong, yang digulingkan pamannya, dibuang ke penjara tanpa tembok ini pada 1457. Banjir musim panas memaksanya pindah ke kota, tempat ia dihukum mati pada musim gugur itu. Di balik rekonstruksi kediamannya berdiri Gwaneumsong, pinus berumur sekitar enam ratus tahun. Konon ia kerap duduk di cabangnya, dan namanya berarti pohon yang melihat dan mendengar dukanya.
