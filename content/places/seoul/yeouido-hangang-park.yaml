id: tour-1059479
region: seoul
lat: 37.5264
lng: 126.93361
address: 서울특별시 영등포구 여의동로 330
importance: 3
category: nature
placeType: park
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 여의도한강공원
    description: 서울 사람들이 어떻게 쉬는지 보려면 이 강변에 돗자리를 펴면 됩니다. 등 뒤의 여의도는 한때 비행장이 있던 모래섬이었지만 지금은 금융과 정치의 중심지입니다. 저녁이면 퇴근한 직장인과 가족들이 잔디밭에서 치킨을 배달시키고 즉석 라면을 끓여 먹습니다. 봄에는 근처 둑길에 벚꽃이 피고, 가을에는 강 위로 불꽃 축제가 펼쳐집니다. 자전거를 빌려 달리다가 강 가운데의 숲을 찾아보십시오. 사람의 출입을 막고 철새에게 내어 준 밤섬입니다.
  en:
    name: Yeouido Hangang Park
    description: To see how Seoul relaxes, spread a mat on this riverbank. Yeouido, behind you, was once a sandy island with an airfield and is now a centre of finance and politics. In the evening, office workers and families have fried chicken delivered to the lawn or cook instant noodles. Spring brings cherry blossoms to the nearby embankment, and autumn a fireworks festival over the water. Rent a bicycle and watch for a patch of woodland in midstream. That is Bamseom, an islet left to migratory birds.
  ja:
    name: 汝矣島漢江公園
    description: ソウルの人々のくつろぎ方を知るには、この川辺にシートを広げるのが一番です。背後の汝矣島は、かつて飛行場のある砂の島でしたが、今は金融と政治の中心地です。夕方には会社員や家族連れが芝生にチキンの出前を頼み、即席ラーメンを作って食べます。春には近くの土手に桜が咲き、秋には川の上で花火大会が開かれます。自転車を借りたら、川の中ほどの森を探してください。人の立ち入りを禁じ、渡り鳥に譲った栗島です。
  zh-Hans:
    name: 汝矣岛汉江公园
    description: 想知道首尔人怎样放松，就在这片江岸铺一张垫子。身后的汝矣岛曾是设有机场的沙洲，如今是金融与政治中心。傍晚，上班族和一家老小把炸鸡外卖叫到草坪上，或现煮一碗方便面。春天，附近的堤岸樱花盛开；秋天，江面上会举办烟花节。租一辆自行车沿江骑行时，请留意江心的一片树林，那是专门留给候鸟的栗岛。
  es:
    name: Parque Hangang de Yeouido
    description: 'Para ver cómo descansa Seúl, extienda una esterilla en esta orilla. Yeouido, a su espalda, fue una isla de arena con un aeródromo y hoy es un centro financiero y político. Al atardecer, oficinistas y familias piden pollo frito al césped o preparan fideos instantáneos. La primavera llena de cerezos en flor el dique cercano, y el otoño trae un festival de fuegos artificiales. Alquile una bicicleta y busque un bosquecillo en medio del río: es Bamseom, un islote reservado a las aves migratorias.'
  pt:
    name: Parque Hangang de Yeouido
    description: 'Para ver como Seul descansa, estenda uma esteira nesta margem. Yeouido, atrás de você, foi uma ilha de areia com um campo de aviação e hoje é um centro financeiro e político. Ao entardecer, trabalhadores e famílias pedem frango frito no gramado ou preparam macarrão instantâneo. A primavera cobre de cerejeiras floridas o dique vizinho, e o outono traz um festival de fogos sobre a água. Alugue uma bicicleta e procure um pequeno bosque no meio do rio: é Bamseom, ilhota reservada às aves migratórias.'
  vi:
    name: Công viên sông Hàn Yeouido
    description: Muốn biết người Seoul thư giãn ra sao, hãy trải một tấm thảm bên bờ sông này. Yeouido sau lưng bạn từng là đảo cát có sân bay, nay là trung tâm tài chính và chính trị. Chiều tối, dân văn phòng và các gia đình gọi gà rán giao tận bãi cỏ hoặc tự nấu mì ăn liền. Mùa xuân, hoa anh đào nở trên bờ đê gần đó, còn mùa thu có lễ hội pháo hoa trên sông. Hãy thuê xe đạp và để ý vạt rừng giữa dòng. Đó là Bamseom, hòn đảo nhỏ dành riêng cho chim di cư.
  th:
    name: สวนริมแม่น้ำฮันยออีโด
    description: อยากรู้ว่าชาวโซลพักผ่อนอย่างไร ให้ปูเสื่อริมแม่น้ำแห่งนี้ ยออีโดที่อยู่ด้านหลังเคยเป็นเกาะทรายที่มีสนามบิน ปัจจุบันเป็นศูนย์กลางการเงินและการเมือง ตอนเย็นคนทำงานและครอบครัวจะสั่งไก่ทอดมาส่งถึงสนามหญ้าหรือต้มบะหมี่กินกัน ฤดูใบไม้ผลิมีซากุระบานตามคันกั้นน้ำใกล้ ๆ ส่วนฤดูใบไม้ร่วงมีเทศกาลดอกไม้ไฟเหนือแม่น้ำ ลองเช่าจักรยานแล้วมองหาผืนป่ากลางน้ำ นั่นคือพัมซอม เกาะเล็กที่สงวนไว้ให้นกอพยพ
  id:
    name: Taman Hangang Yeouido
    description: Untuk melihat cara warga Seoul bersantai, gelarlah tikar di tepi sungai ini. Yeouido di belakang Anda dahulu pulau pasir dengan lapangan terbang, dan kini menjadi pusat keuangan dan politik. Pada petang hari, pekerja kantor dan keluarga memesan ayam goreng ke lapangan rumput atau memasak mi instan. Musim semi menghadirkan sakura di tanggul terdekat, dan musim gugur membawa festival kembang api. Sewalah sepeda dan perhatikan rumpun hutan di tengah sungai. Itulah Bamseom, pulau kecil yang dikhususkan bagi burung migran.
