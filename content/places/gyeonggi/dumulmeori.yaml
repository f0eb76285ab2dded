id: tour-128918
region: gyeonggi
lat: 37.533623
lng: 127.317472
address: 경기도 양평군 양서면 두물머리길 145
importance: 3
category: nature
placeType: river
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 두물머리
    description: 두 물이 머리를 맞댄다는 이름 그대로, 금강산에서 내려온 북한강과 검룡소에서 솟은 남한강이 여기서 하나가 됩니다. 예전에는 서울로 가는 뗏목과 배가 쉬어 가던 나루였지만, 하류에 댐이 생기면서 뱃길은 끊기고 물은 호수처럼 잔잔해졌습니다. 물가의 황포돛배와 400년 넘은 느티나무가 그 시절을 기억합니다. 여름에는 산책로 옆으로 연꽃이 핍니다. 가능하다면 새벽에 와 보십시오. 물안개가 걷히며 산의 윤곽이 수묵화처럼 드러납니다.
  en:
    name: Dumulmeori
    description: The name means the meeting of two waters. Here the North Han River, flowing from Geumgangsan, joins the South Han River on its way to Seoul. Rafts and boats once rested at this landing, until a dam downstream ended the traffic and left the water as still as a lake. A boat with ochre sails and a zelkova tree over four hundred years old recall those days. Lotuses bloom beside the path in summer. Come at dawn if you can, when the hills emerge from mist like an ink painting.
  ja:
    name: トゥムルモリ
    description: 名前は二つの水が出会う所という意味で、金剛山から下る北漢江と南漢江がここで一つになります。かつてはソウルへ向かう筏や船が休む渡し場でしたが、下流にダムができて舟運は途絶え、水面は湖のように静かになりました。黄土色の帆を掲げた船と樹齢400年を超えるケヤキが、当時をしのばせます。夏には遊歩道のそばに蓮が咲きます。できれば夜明けに訪れてください。川霧の中から、山並みが水墨画のように現れます。
  zh-Hans:
    name: 两水头
    description: 地名的意思是两水相汇之处：发源于金刚山的北汉江在这里与南汉江合流，奔向首尔。从前木筏和船只都在这个渡口歇脚，下游建起水坝后航运中断，江面也变得平静如湖。岸边的黄布帆船和一棵四百多岁的榉树，还留着那段岁月的记忆。夏天，步道旁荷花盛开。若有机会，请在黎明时前来，看群山从水雾中浮现，宛如一幅水墨画。
  es:
    name: Dumulmeori
    description: El nombre significa encuentro de dos aguas. Aquí el Han del Norte, que baja del Geumgangsan, se une al Han del Sur camino de Seúl. Balsas y barcas descansaban en este embarcadero hasta que una presa río abajo acabó con el tráfico y dejó el agua quieta como un lago. Un barco de velas ocres y una zelkova de más de cuatrocientos años recuerdan aquellos días. En verano florecen los lotos junto al sendero. Si puede, venga al alba, cuando los montes surgen de la niebla como en una pintura a tinta.
  pt:
    name: Dumulmeori
    description: O nome significa encontro de duas águas. Aqui o Han do Norte, que desce do Geumgangsan, une-se ao Han do Sul a caminho de Seul. Balsas e barcos descansavam neste cais até que uma barragem rio abaixo encerrou o tráfego e deixou a água parada como um lago. Um barco de velas ocre e uma zelkova de mais de quatrocentos anos lembram aqueles dias. No verão, lótus florescem junto à trilha. Se puder, venha ao amanhecer, quando os morros surgem da névoa como numa pintura a nanquim.
  vi:
    name: Ngã ba sông Dumulmeori
    description: Tên gọi này nghĩa là nơi hai dòng nước gặp nhau. Tại đây, sông Bukhangang chảy từ núi Geumgangsan hòa vào sông Namhangang trên đường về Seoul. Bè và thuyền từng nghỉ ở bến này, cho đến khi con đập dưới hạ lưu chấm dứt tuyến đường thủy và khiến mặt sông lặng như hồ. Chiếc thuyền buồm màu đất cùng cây du hơn bốn trăm tuổi còn gợi nhớ thuở ấy. Mùa hè, sen nở bên lối đi. Nếu có thể, hãy đến lúc rạng đông, khi núi đồi hiện ra từ sương như tranh thủy mặc.
  th:
    name: ทูมุลมอรี
    description: ชื่อนี้หมายถึงที่ซึ่งสองสายน้ำมาพบกัน แม่น้ำฮันเหนือจากเขาคึมกังซานบรรจบแม่น้ำฮันใต้ที่นี่ก่อนไหลสู่โซล แพและเรือเคยแวะพักที่ท่านี้ จนเขื่อนท้ายน้ำทำให้การสัญจรสิ้นสุดและผืนน้ำนิ่งราวทะเลสาบ เรือใบสีเหลืองดินกับต้นเซลโควาอายุกว่าสี่ร้อยปียังชวนให้นึกถึงวันเหล่านั้น ฤดูร้อนมีดอกบัวบานข้างทางเดิน หากเป็นไปได้ให้มาตอนรุ่งสาง เมื่อทิวเขาค่อย ๆ โผล่พ้นหมอกเหมือนภาพวาดหมึก
  id:
    name: Dumulmeori
    description: Namanya berarti pertemuan dua aliran air. Di sini Sungai Han Utara, yang mengalir dari Geumgangsan, bersatu dengan Sungai Han Selatan menuju Seoul. Rakit dan perahu dahulu singgah di dermaga ini, sampai bendungan di hilir menghentikan pelayaran dan membuat airnya setenang danau. Perahu berlayar kuning tanah dan pohon zelkova berumur lebih dari empat ratus tahun mengenang masa itu. Teratai mekar di tepi jalan pada musim panas. Jika bisa, datanglah saat fajar, ketika perbukitan muncul dari kabut seperti lukisan tinta.
