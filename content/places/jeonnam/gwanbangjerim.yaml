id: tour-128981
region: jeonnam
lat: 35.3239
lng: 126.9858
address: 전남 담양군 담양읍 남사리 일원
importance: 2
category: nature
placeType: forest
designation: natural-monument
era: joseon
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 관방제림
    description: 이 숲길은 본래 홍수를 막는 시설입니다. 1648년 담양 부사 성이성이 하천에 둑을 쌓고 뿌리가 흙을 붙들도록 나무를 심었다고 전하며, 1854년에 다시 넓혔습니다. 이름도 관에서 쌓은 둑의 숲이라는 뜻입니다. 약 1.2킬로미터에 걸쳐 푸조나무와 느티나무, 팽나무가 늘어서 있고 300년을 넘긴 나무도 많습니다. 여름이면 주민들이 그 그늘의 평상에서 더위를 식힙니다. 둑 끝에는 국수 가게들이 모여 있고, 징검다리를 건너면 죽녹원입니다.
  en:
    name: Gwanbangjerim Forest
    description: This shady walk is really a flood defence. Magistrate Seong I-seong is said to have raised the embankment in 1648 and planted trees so their roots would hold it; it was extended in 1854. The name simply means forest of the government levee. Muku, zelkova and hackberry trees line about 1.2 kilometres, many over three hundred years old, and in summer locals rest on wooden platforms beneath them. Noodle shops cluster at one end, and stepping stones cross the stream toward Juknokwon's bamboo.
  ja:
    name: 官防堤林
    description: この木陰の道は、もともと洪水を防ぐための施設です。1648年に地方長官の成以性が堤を築き、根で土を支えるために木を植えたと伝わり、1854年に拡張されました。名前も、官が築いた堤の林という意味です。約1.2キロメートルにわたってムクノキやケヤキ、エノキが並び、樹齢300年を超える木も少なくありません。夏には地元の人々が木陰の縁台で涼みます。堤の端には麺の店が集まり、飛び石を渡ると竹緑苑です。
  zh-Hans:
    name: 官防堤林
    description: 这条林荫道其实是一项防洪工程。相传1648年，潭阳府使成以性沿河筑堤，并种下树木，让树根固住泥土，1854年又加以扩建。它的名字就是官府所筑堤防上的树林之意。糙叶树、榉树和朴树绵延约1.2公里，不少树龄已超过三百年，夏天，当地人常在树下的木榻上乘凉。堤的一头聚集着面馆，踩着河中的石墩过去，便是竹绿苑。
  es:
    name: Arboleda de Gwanbangjerim
    description: Este paseo sombreado es en realidad una defensa contra las crecidas. Se cuenta que el magistrado Seong I-seong levantó el dique en 1648 y plantó árboles para que sus raíces lo sujetaran; se amplió en 1854. El nombre significa simplemente bosque del dique oficial. Mukus, zelkovas y almeces se alinean a lo largo de 1,2 kilómetros, muchos con más de trescientos años, y en verano los vecinos descansan en tarimas a su sombra. En un extremo se agrupan casas de fideos, y unas piedras permiten cruzar el río hacia Juknokwon.
  pt:
    name: Bosque de Gwanbangjerim
    description: Este passeio sombreado é, na verdade, uma defesa contra enchentes. Conta-se que o magistrado Seong I-seong ergueu o dique em 1648 e plantou árvores para que as raízes o segurassem; a obra foi ampliada em 1854. O nome significa apenas bosque do dique oficial. Mukus, zelcovas e lódãos se alinham por 1,2 quilômetro, muitos com mais de trezentos anos, e no verão os moradores descansam em tablados à sombra. Numa ponta se concentram casas de macarrão, e um caminho de pedras cruza o rio rumo a Juknokwon.
  vi:
    name: Rừng Gwanbangjerim
    description: Con đường rợp bóng này thực ra là công trình chống lũ. Tương truyền năm 1648, quan phủ Seong I-seong cho đắp đê và trồng cây để rễ giữ đất; đê được mở rộng năm 1854. Cái tên chỉ đơn giản là rừng trên đê nhà nước. Những cây muku, cây cử và cây sếu nối nhau khoảng 1,2 kilômét, nhiều cây hơn ba trăm tuổi, và mùa hè người dân ra hóng mát trên các sạp gỗ bên dưới. Một đầu đê có dãy quán mì, còn hàng đá bước qua suối dẫn sang rừng tre Juknokwon.
  th:
    name: แนวป่าควันบังเจริม
    description: ทางเดินร่มรื่นนี้แท้จริงคือแนวป้องกันน้ำท่วม เล่ากันว่าเจ้าเมืองซองอีซองสร้างคันดินใน ค.ศ. 1648 และปลูกต้นไม้ให้รากยึดดินไว้ ก่อนมีการขยายใน ค.ศ. 1854 ชื่อก็แปลตรงตัวว่าป่าบนคันกั้นน้ำของทางการ ต้นมูกุ เซลโควา และแฮกเบอร์รีเรียงรายราว 1.2 กิโลเมตร หลายต้นอายุเกินสามร้อยปี ในฤดูร้อนชาวบ้านจะมานั่งพักบนแคร่ใต้ร่มไม้ ปลายด้านหนึ่งมีร้านก๋วยเตี๋ยวหลายร้าน และมีหินให้ก้าวข้ามลำน้ำไปยังป่าไผ่ชุงนกวอน
  id:
    name: Hutan Gwanbangjerim
    description: Jalan teduh ini sebenarnya penahan banjir. Bupati Seong I-seong konon membangun tanggulnya pada 1648 dan menanam pohon agar akarnya mengikat tanah; tanggul diperluas pada 1854. Namanya sekadar berarti hutan di tanggul pemerintah. Pohon muku, zelkova, dan hackberry berjajar sekitar 1,2 kilometer, banyak yang berusia lebih dari tiga ratus tahun, dan pada musim panas warga bersantai di balai-balai di bawahnya. Kedai mi berkumpul di satu ujung, dan batu pijakan menyeberangi sungai ke arah Juknokwon.
