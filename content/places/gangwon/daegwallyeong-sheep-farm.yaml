id: tour-129263
region: gangwon
lat: 37.687588
lng: 128.753301
address: 강원특별자치도 평창군 대관령면 대관령마루길 483-32
importance: 3
category: nature
placeType: experience
isTop100: true
texts:
  ko:
    name: 대관령양떼목장
    description: 대관령은 내륙과 동해안을 잇는 큰 고개로, 여름이 서늘하고 겨울에 눈이 많아 논 대신 풀밭이 펼쳐집니다. 이 목장은 1991년에 처음 양을 들였습니다. 울타리를 따라 난 산책로를 오르면 언덕의 작은 나무 움막을 지나 겹겹의 산줄기가 보이는 꼭대기에 닿습니다. 풀이 자라는 철에는 양들이 비탈에서 풀을 뜯고, 추운 철에는 축사에서 지냅니다. 내려오는 길에 건초를 손바닥에 올려 먹여 보시기 바랍니다. 바람이 세니 겉옷을 챙기는 것이 좋습니다.
  en:
    name: Daegwallyeong Sheep Farm
    description: Daegwallyeong is the great pass between the interior and the east coast, where cool summers and deep snow favour pasture over rice fields. This farm brought in its first sheep in 1991. A fenced path climbs past a little wooden hut to a hilltop with views of ridge upon ridge. The flock grazes the slopes while the grass grows and spends the cold months in the barn. On your way down, offer them hay from an open palm. Bring an extra layer, as the wind is strong.
  ja:
    name: 大関嶺羊牧場
    description: 大関嶺は内陸と東海岸を結ぶ大きな峠で、夏は涼しく冬は雪深いため、水田の代わりに草地が広がります。この牧場が初めて羊を迎えたのは1991年です。柵に沿った散策路を上ると、小さな木の小屋を過ぎて、幾重もの山並みを望む頂に着きます。草の育つ季節には羊が斜面で草をはみ、寒い季節は畜舎で過ごします。下りる途中で、干し草を手のひらに載せて食べさせてみてください。風が強いので上着があると安心です。
  zh-Hans:
    name: 大关岭羊群牧场
    description: 大关岭是连接内陆与东海岸的重要山口，夏凉冬雪，所以这里没有稻田，只有连绵的草场。这座牧场在1991年引进了第一批绵羊。沿着围栏边的步道上行，经过一间小木屋，就能到达眺望层层山峦的坡顶。青草生长的季节，羊群在山坡上吃草，天冷时则住在羊舍里。下山途中，可以把干草放在掌心喂它们。山上风大，最好多带一件外套。
  es:
    name: Granja de Ovejas de Daegwallyeong
    description: Daegwallyeong es el gran puerto de montaña entre el interior y la costa este, donde los veranos frescos y la mucha nieve favorecen los pastos y no el arroz. Esta granja recibió sus primeras ovejas en 1991. Un sendero vallado sube junto a una cabaña de madera hasta una cima con vistas a sierras sucesivas. El rebaño pace en las laderas mientras crece la hierba y pasa los meses fríos en el establo. Al bajar, ofrézcale heno con la mano abierta. Lleve abrigo, porque el viento es fuerte.
  pt:
    name: Fazenda de Ovelhas de Daegwallyeong
    description: Daegwallyeong é a grande passagem entre o interior e a costa leste, onde verões frescos e muita neve favorecem o pasto em vez do arroz. Esta fazenda recebeu as primeiras ovelhas em 1991. Um caminho cercado passa por uma cabaninha de madeira e sobe até um topo com vista para serras e mais serras. O rebanho pasta nas encostas enquanto o capim cresce e passa os meses frios no estábulo. Na descida, ofereça feno com a mão aberta. Leve um agasalho, pois o vento é forte.
  vi:
    name: Trang trại cừu Daegwallyeong
    description: Daegwallyeong là con đèo lớn nối nội địa với bờ đông, nơi mùa hè mát và mùa đông nhiều tuyết hợp với đồng cỏ hơn ruộng lúa. Trang trại này đón đàn cừu đầu tiên năm 1991. Lối đi dọc hàng rào dẫn qua căn chòi gỗ nhỏ lên đỉnh đồi nhìn ra núi non trùng điệp. Mùa cỏ mọc, cừu gặm cỏ trên sườn đồi, còn mùa lạnh thì ở trong chuồng. Trên đường xuống, hãy đặt cỏ khô lên lòng bàn tay cho chúng ăn. Gió khá mạnh, bạn nên mang thêm áo.
  th:
    name: ฟาร์มแกะแทกวัลลย็อง
    description: แทกวัลลย็องเป็นช่องเขาใหญ่ระหว่างแผ่นดินตอนในกับชายฝั่งตะวันออก ฤดูร้อนเย็นและฤดูหนาวหิมะหนา จึงมีทุ่งหญ้าแทนนาข้าว ฟาร์มนี้เริ่มเลี้ยงแกะใน ค.ศ. 1991 ทางเดินเลียบรั้วพาผ่านกระท่อมไม้หลังเล็กขึ้นสู่ยอดเนินที่เห็นทิวเขาซ้อนกัน ฝูงแกะเล็มหญ้าตามลาดเขาในฤดูที่หญ้างอกงาม และอยู่ในโรงเรือนช่วงอากาศหนาว ขาลงลองวางหญ้าแห้งบนฝ่ามือป้อนพวกมัน ลมที่นี่แรง ควรมีเสื้อคลุมติดตัว
  id:
    name: Peternakan Domba Daegwallyeong
    description: Daegwallyeong adalah celah gunung besar antara pedalaman dan pesisir timur, tempat musim panas yang sejuk dan salju tebal lebih cocok untuk padang rumput daripada sawah. Peternakan ini mendatangkan domba pertamanya pada 1991. Jalan berpagar menanjak melewati pondok kayu kecil menuju puncak dengan pemandangan gunung berlapis-lapis. Kawanan domba merumput di lereng selama rumput tumbuh dan tinggal di kandang pada bulan-bulan dingin. Saat turun, sodorkan rumput kering dengan telapak terbuka. Bawalah jaket karena anginnya kencang.
