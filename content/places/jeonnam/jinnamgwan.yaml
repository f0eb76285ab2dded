id: tour-126386
region: jeonnam
lat: 34.741832
lng: 127.736728
address: 전남 여수시 동문로 11
importance: 3
category: history
placeType: historic-site
designation: national-treasure
era: joseon
texts:
  ko:
    name: 진남관
    description: '1592년 일본이 침입했을 때 이순신은 이 언덕의 전라좌수영에서 함대를 지휘했습니다. 그가 쓰던 누각은 전쟁 중에 불탔고, 1599년 후임자가 그 터에 의례를 치르고 관리를 맞는 객사를 지었습니다. 이름은 남쪽을 진정시킨다는 뜻입니다. 지금의 건물은 1718년에 다시 세운 것으로, 현존하는 지방 관아 건물 가운데 가장 큽니다. 기둥 68개가 늘어선 마루와 용머리 조각을 살펴본 뒤, 돌아서서 거북선이 출항하던 바다를 바라보시기 바랍니다.'
  en:
    name: Jinnamgwan Hall
    description: When Japan invaded in 1592, Admiral Yi Sun-sin commanded his fleet from the naval headquarters on this hill. His pavilion burned in the war, and in 1599 a successor replaced it with a hall for ceremonies and official guests, its name meaning to pacify the south. Rebuilt in 1718, it is Korea's largest surviving provincial government building. Look along its sixty-eight pillars and find the carved dragon heads, then turn to face the harbour from which the turtle ships sailed.
  ja:
    name: 鎮南館
    description: '1592年に日本軍が侵攻したとき、李舜臣はこの丘の水軍本営から艦隊を指揮しました。当時の楼閣は戦火で焼け、1599年に後任者がその跡へ、儀式を行い役人を迎える客舎を建てました。名前は南を鎮めるという意味です。現在の建物は1718年の再建で、韓国に残る地方官庁の建物では最大です。68本の柱が並ぶ広間と龍の頭の彫刻をご覧になったら、振り返って、亀甲船が出航した港を眺めてみてください。'
  zh-Hans:
    name: 镇南馆
    description: '1592年日本入侵时，李舜臣就在这座山坡上的水军大营指挥舰队。他使用的楼阁毁于战火，1599年，继任者在原址建起一座举行典礼、接待官员的客舍，取名镇南，意为镇守南方。现在的建筑重建于1718年，是韩国现存最大的地方官署建筑。请看看成排的六十八根立柱，找一找龙头雕刻，再转身眺望当年龟船启航的港湾。'
  es:
    name: Pabellón Jinnamgwan
    description: Cuando Japón invadió Corea en 1592, el almirante Yi Sun-sin dirigía su flota desde el cuartel naval de esta colina. Su pabellón ardió en la guerra, y en 1599 un sucesor lo sustituyó por un salón para ceremonias y huéspedes oficiales, cuyo nombre significa pacificar el sur. Reconstruido en 1718, es el mayor edificio de gobierno provincial que conserva el país. Recorra con la vista sus sesenta y ocho columnas, busque las cabezas de dragón talladas y vuélvase hacia el puerto del que zarpaban los barcos tortuga.
  pt:
    name: Pavilhão Jinnamgwan
    description: Quando o Japão invadiu a Coreia em 1592, o almirante Yi Sun-sin comandava sua frota do quartel naval desta colina. Seu pavilhão queimou na guerra, e em 1599 um sucessor o substituiu por um salão para cerimônias e hóspedes oficiais, cujo nome significa pacificar o sul. Reconstruído em 1718, é o maior edifício de governo provincial que resta no país. Percorra com os olhos as sessenta e oito colunas, procure as cabeças de dragão entalhadas e vire-se para o porto de onde partiam os navios-tartaruga.
  vi:
    name: Khách quán Jinnamgwan
    description: Khi Nhật Bản xâm lược năm 1592, đô đốc Yi Sun-sin chỉ huy hạm đội từ bản doanh thủy quân trên ngọn đồi này. Tòa lầu của ông bị cháy trong chiến tranh, và năm 1599 người kế nhiệm dựng lên ở đó một khách quán để hành lễ và đón quan lại, với cái tên nghĩa là trấn giữ phương nam. Được xây lại năm 1718, đây là công thự địa phương lớn nhất còn lại ở Hàn Quốc. Hãy nhìn dọc sáu mươi tám cây cột, tìm các đầu rồng chạm khắc, rồi quay ra bến cảng nơi thuyền rùa từng xuất trận.
  th:
    name: หอชินนัมกวัน
    description: เมื่อญี่ปุ่นรุกรานใน ค.ศ. 1592 แม่ทัพอีซุนชินบัญชาการกองเรือจากฐานทัพบนเนินนี้ ศาลาของท่านถูกเผาในสงคราม และใน ค.ศ. 1599 ผู้สืบตำแหน่งได้สร้างหอสำหรับประกอบพิธีและรับรองขุนนางขึ้นแทน ชื่อมีความหมายว่าสยบแดนใต้ให้สงบ อาคารปัจจุบันสร้างใหม่ใน ค.ศ. 1718 และเป็นอาคารราชการหัวเมืองใหญ่ที่สุดที่ยังเหลือในเกาหลี ลองมองไล่เสาทั้งหกสิบแปดต้นและหาหัวมังกรแกะสลัก แล้วหันไปดูอ่าวที่เรือเต่าเคยแล่นออกรบ
  id:
    name: Balai Jinnamgwan
    description: Ketika Jepang menyerbu pada 1592, Laksamana Yi Sun-sin memimpin armadanya dari markas angkatan laut di bukit ini. Paviliunnya terbakar dalam perang, dan pada 1599 penerusnya membangun balai untuk upacara dan tamu resmi, dengan nama yang berarti menenteramkan selatan. Dibangun ulang pada 1718, inilah gedung pemerintahan daerah terbesar yang masih bertahan di Korea. Amati deretan enam puluh delapan tiangnya dan carilah ukiran kepala naga, lalu berbaliklah menghadap pelabuhan tempat kapal kura-kura dahulu bertolak.
