id: tour-525755
region: seoul
lat: 37.532051
lng: 126.922645
address: 서울 영등포구 여의서로
importance: 3
startDate: '2026-04-03'
endDate: '2026-04-07'
texts:
  ko:
    name: 여의도 봄꽃축제
    description: 국회의사당 뒤편을 돌아가는 여의서로는 서울 사람들이 봄을 맞으러 나오는 길입니다. 벚나무 1,800여 그루가 꽃을 피우고 그 아래로 개나리와 진달래가 색을 더합니다. 꽃그늘에서는 서커스와 거리극이 발길을 붙잡습니다. 다 걸은 뒤에는 한강공원으로 내려가 돗자리를 펴 보시기 바랍니다.
  en:
    name: Yeouido Spring Flower Festival
    description: Yeouiseo-ro, the road that curves behind the National Assembly, is where Seoul comes out to greet spring. More than 1,800 cherry trees bloom here, with forsythia and azaleas adding color below. Circus acts and street theater draw audiences under the branches. After the walk, head down to the Hangang riverside park and spread out a picnic mat.
  ja:
    name: 汝矣島春の花祭り
    description: 国会議事堂の裏手を回る汝矣西路は、ソウルの人々が春を迎えに来る道です。1800本を超える桜が咲き、足元ではレンギョウやツツジが彩りを添えます。花の下ではサーカスや路上劇に人垣ができます。歩いたあとは漢江公園に下りて、シートを広げてみてください。
  zh-Hans:
    name: 汝矣岛春花节
    description: 绕过国会议事堂背后的汝矣西路，是首尔人出门迎春的地方。一千八百多棵樱花树齐放，树下的连翘和杜鹃更添色彩。花荫里的马戏与街头剧引得游人驻足。走完花路，不妨到汉江公园铺开垫子野餐。
  es:
    name: Festival de las Flores de Primavera de Yeouido
    description: Seúl sale a recibir la primavera en Yeouiseo-ro, la calle que rodea por detrás la Asamblea Nacional. Allí florecen más de 1800 cerezos, con forsitias y azaleas a sus pies. El circo y el teatro callejero reúnen al público bajo las ramas. Tras el paseo, baje al parque del río Hangang y extienda una manta de pícnic.
  pt:
    name: Festival das Flores de Primavera de Yeouido
    description: Seul vai receber a primavera na Yeouiseo-ro, a rua que contorna os fundos da Assembleia Nacional. Ali florescem mais de 1.800 cerejeiras, com forsítias e azaleias a seus pés. Números de circo e teatro de rua juntam plateias sob os galhos. Depois da caminhada, desça ao parque do rio Hangang e estenda a toalha de piquenique.
  vi:
    name: Lễ hội hoa xuân Yeouido
    description: Yeouiseo-ro, con đường vòng sau tòa nhà Quốc hội, là nơi người Seoul ra đón xuân. Hơn 1.800 cây anh đào cùng nở, bên dưới có liên kiều và đỗ quyên điểm sắc. Xiếc và kịch đường phố níu chân người xem dưới tán hoa. Dạo xong, hãy xuống công viên sông Hangang và trải thảm dã ngoại.
  th:
    name: เทศกาลดอกไม้ฤดูใบไม้ผลิยออีโด
    description: ถนนยออีซอโรที่โค้งอ้อมหลังอาคารรัฐสภาคือที่ที่ชาวโซลออกมาต้อนรับฤดูใบไม้ผลิ ซากุระกว่า 1,800 ต้นบานพร้อมกัน โดยมีฟอร์ซิเทียและอาซาเลียแต้มสีอยู่เบื้องล่าง กายกรรมและละครริมถนนเรียกผู้ชมใต้ร่มดอกไม้ เดินจนทั่วแล้วลองลงไปปูเสื่อปิกนิกที่สวนริมแม่น้ำฮันกัง
  id:
    name: Festival Bunga Musim Semi Yeouido
    description: Yeouiseo-ro, jalan yang melengkung di belakang gedung Majelis Nasional, adalah tempat warga Seoul menyambut musim semi. Lebih dari 1.800 pohon sakura mekar, dengan forsitia dan azalea mewarnai bagian bawahnya. Sirkus dan teater jalanan memikat penonton di bawah dahan. Seusai berjalan, turunlah ke taman Sungai Hangang dan gelar tikar piknik.
