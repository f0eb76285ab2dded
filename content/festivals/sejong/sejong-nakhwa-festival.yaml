id: tour-3300114
region: sejong
lat: 36.498823
lng: 127.270076
address: 세종특별자치시 다솜로 216
importance: 2
startDate: '2026-05-16'
endDate: '2026-05-16'
texts:
  ko:
    name: 세종낙화축제
    description: 낙화는 하늘로 쏘아 올리지 않고 아래로 흘러내리는 불꽃입니다. 숯가루를 채운 봉을 나뭇가지와 줄에 매달아 불을 붙이면, 타닥거리는 소리와 함께 불씨가 꽃잎처럼 떨어집니다. 나쁜 기운을 쫓고 복을 빌던 불교 의식에 뿌리를 둔 세종시의 무형유산입니다. 어둠이 내린 호수공원 일대에서 천천히 감상해 보시기 바랍니다.
  en:
    name: Sejong Nakhwa Falling Fire Festival
    description: Nakhwa is fire that drifts down instead of shooting into the sky. Sticks packed with powdered charcoal are hung from branches and ropes, and once lit they crackle and shed sparks like petals. Rooted in a Buddhist rite to banish misfortune and invite blessings, the practice is intangible heritage of Sejong. Watch it unfold slowly around the lake park after dark.
  ja:
    name: 世宗落火祭り
    description: 落火は、空へ打ち上げず、下へ流れ落ちる花火です。炭の粉を詰めた棒を枝や綱につるして火をつけると、ぱちぱちという音とともに火の粉が花びらのように散ります。邪気を払い福を願う仏教儀式に根ざした、世宗市の無形遺産です。日の暮れた湖水公園の一帯で、ゆっくりご覧ください。
  zh-Hans:
    name: 世宗落火节
    description: 落火不是射向天空的烟花，而是缓缓飘落的火雨。把填满炭粉的火棒挂在树枝和绳索上点燃，火星便伴着噼啪声如花瓣般洒下。它源于驱邪祈福的佛教仪式，是世宗市的无形遗产。入夜后，请在湖水公园一带静静欣赏。
  es:
    name: Festival de la Lluvia de Fuego Nakhwa de Sejong
    description: El nakhwa es un fuego que cae en vez de subir al cielo. Se cuelgan de ramas y cuerdas varillas rellenas de carbón molido que, al arder, crepitan y sueltan chispas como pétalos. Nacido de un rito budista para alejar males y atraer la fortuna, es patrimonio inmaterial de Sejong. Contémplelo sin prisa, ya de noche, en torno al parque del lago.
  pt:
    name: Festival da Chuva de Fogo Nakhwa de Sejong
    description: O nakhwa é um fogo que cai em vez de subir ao céu. Bastões cheios de carvão em pó são pendurados em galhos e cordas e, acesos, crepitam e soltam faíscas como pétalas. Nascida de um rito budista para afastar o mal e atrair bênçãos, a prática é patrimônio imaterial de Sejong. Assista sem pressa, à noite, na região do parque do lago.
  vi:
    name: Lễ hội mưa lửa Nakhwa Sejong
    description: Nakhwa là thứ lửa buông xuống chứ không bắn lên trời. Những thanh nhồi bột than được treo trên cành cây và dây, khi cháy thì lách tách rắc tàn lửa như cánh hoa. Bắt nguồn từ nghi lễ Phật giáo trừ tà cầu phúc, đây là di sản phi vật thể của Sejong. Hãy thong thả ngắm quanh công viên hồ khi trời tối.
  th:
    name: เทศกาลสายฝนไฟนักฮวาแห่งเซจง
    description: นักฮวาคือดอกไม้ไฟที่โปรยลงมาแทนที่จะพุ่งขึ้นฟ้า แท่งบรรจุผงถ่านถูกแขวนตามกิ่งไม้และเชือก เมื่อจุดแล้วจะส่งเสียงเปรี๊ยะและปล่อยประกายร่วงราวกลีบดอกไม้ มรดกภูมิปัญญาของเมืองเซจงนี้มีรากจากพิธีพุทธเพื่อปัดเป่าเคราะห์และขอพร ค่อย ๆ ชมได้บริเวณสวนทะเลสาบหลังฟ้ามืด
  id:
    name: Festival Hujan Api Nakhwa Sejong
    description: Nakhwa adalah api yang luruh, bukan melesat ke langit. Batang berisi bubuk arang digantung pada dahan dan tali, lalu berderak dan menaburkan percikan bak kelopak saat disulut. Berakar pada ritual Buddha untuk menolak bala dan memohon berkah, tradisi ini merupakan warisan takbenda Sejong. Nikmatilah perlahan di sekitar taman danau setelah gelap.
