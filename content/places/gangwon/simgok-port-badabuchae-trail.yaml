id: tour-2773007
region: gangwon
lat: 37.66571
lng: 129.053301
address: 강원특별자치도 강릉시 강동면 헌화로 648-8
importance: 2
category: nature
placeType: coast
isTop100: true
texts:
  ko:
    name: 심곡항과 정동심곡 바다부채길
    description: 깊은 골짜기라는 이름의 작은 포구 심곡에서 정동진까지, 절벽 아래로 약 3킬로미터의 바닷길이 이어집니다. 오랫동안 해안 경계를 서는 군인만 다니던 곳입니다. 바다 쪽으로 펼쳐진 땅이 부채를 닮아 바다부채길이라고 부릅니다. 머리 위의 평평한 언덕은 옛 바다 밑바닥이 솟아올라 생긴 해안단구입니다. 파도가 드나드는 철제 길을 걸으며 부채바위와, 투구 쓴 장수를 닮은 투구바위를 찾아보시기 바랍니다. 파도가 높은 날에는 길이 닫힙니다.
  en:
    name: Simgok Port and Jeongdong-Simgok Badabuchae Trail
    description: From the little harbour of Simgok, whose name means deep valley, a walkway runs about three kilometres beneath the cliffs to Jeongdongjin. For decades, only soldiers on coastal patrol came this way. It is called the Sea Fan Trail because the land spreads into the water like an open fan. The flat hilltop overhead is a marine terrace, an ancient seabed lifted high above the waves. Look for Fan Rock, and for Helmet Rock with its warrior's profile. The path closes when the sea is rough.
  ja:
    name: 深谷港と正東深谷パダブチェキル
    description: 深い谷という名の小さな港、深谷から正東津まで、崖の下に約3キロメートルの遊歩道が続きます。長い間、海岸を警備する兵士だけが通った場所です。海へ広がる地形が扇に似ているため、海の扇の道と呼ばれます。頭上の平らな丘は、大昔の海底が隆起してできた海岸段丘です。波の寄せる道を歩きながら、扇岩や、かぶとをかぶった武将に似たかぶと岩を探してみてください。波の高い日は通行止めになります。
  zh-Hans:
    name: 深谷港与正东深谷海扇路
    description: 从小渔港深谷到正东津，一条约三公里长的步道在悬崖下延伸。几十年间，只有巡逻海岸的士兵从这里经过。陆地像一把打开的扇子伸入海中，海扇路因而得名。头顶平坦的台地是海岸阶地，由远古的海底抬升而成。伴着涛声前行时，请找找扇子岩，以及酷似戴盔武将的头盔岩。风浪大的日子，步道会关闭。
  es:
    name: Puerto de Simgok y Sendero Costero Badabuchae
    description: Desde el puertecito de Simgok, cuyo nombre significa valle profundo, una pasarela recorre unos tres kilómetros bajo los acantilados hasta Jeongdongjin. Durante décadas solo pasaron por aquí los soldados que vigilaban la costa. Se llama Sendero del Abanico Marino porque la tierra se abre hacia el agua como un abanico. La colina llana de arriba es una terraza marina, un antiguo fondo del mar que se elevó. Busque la Roca del Abanico y la del Yelmo, con su perfil de guerrero. El camino se cierra con mar brava.
  pt:
    name: Porto de Simgok e Trilha Costeira Badabuchae
    description: Do pequeno porto de Simgok, cujo nome significa vale profundo, uma passarela segue por cerca de três quilômetros sob as falésias até Jeongdongjin. Durante décadas, só passavam por aqui os soldados que vigiavam a costa. Chama-se Trilha do Leque do Mar porque a terra se abre sobre a água como um leque. O topo plano lá em cima é um terraço marinho, um antigo fundo do mar que se elevou. Procure a Pedra do Leque e a do Elmo, com seu perfil de guerreiro. O caminho fecha em dias de ressaca.
  vi:
    name: Cảng Simgok và đường ven biển Badabuchae
    description: Từ bến cảng nhỏ Simgok, nghĩa là thung lũng sâu, một lối đi dài khoảng ba kilômét chạy dưới vách đá đến Jeongdongjin. Suốt nhiều thập kỷ, chỉ lính tuần tra bờ biển qua lại nơi này. Đường mang tên Quạt Biển vì dải đất xòe ra mặt nước như chiếc quạt. Ngọn đồi bằng phẳng phía trên là thềm biển, vốn là đáy biển cổ được nâng lên. Hãy tìm hòn Quạt và hòn Mũ Trụ có dáng một võ tướng. Lối đi đóng cửa khi biển động.
  th:
    name: ท่าเรือชิมกกและทางเลียบทะเลพาดาบูแช
    description: จากท่าเรือเล็กชื่อชิมกก ซึ่งแปลว่าหุบเขาลึก มีทางเดินยาวราวสามกิโลเมตรเลียบใต้หน้าผาไปถึงช็องดงจิน หลายสิบปีที่ผ่านมามีเพียงทหารลาดตระเวนชายฝั่งที่ได้ใช้ทางนี้ ชื่อเส้นทางแปลว่าพัดทะเล เพราะแผ่นดินแผ่ลงน้ำเหมือนพัดที่กางออก เนินราบเหนือศีรษะคือตะพักทะเล หรือพื้นทะเลโบราณที่ยกตัวขึ้น ลองมองหาหินพัด และหินหมวกเกราะที่ดูคล้ายนักรบ เส้นทางปิดในวันที่คลื่นแรง
  id:
    name: Pelabuhan Simgok dan Jalur Pesisir Badabuchae
    description: Dari pelabuhan kecil Simgok, yang namanya berarti lembah dalam, jalur sekitar tiga kilometer membentang di bawah tebing hingga Jeongdongjin. Selama puluhan tahun hanya tentara penjaga pantai yang melewatinya. Namanya Jalur Kipas Laut karena daratannya melebar ke air seperti kipas terbuka. Bukit datar di atas adalah teras laut, dasar laut purba yang terangkat. Carilah Batu Kipas serta Batu Ketopong yang menyerupai wajah panglima. Jalur ditutup saat ombak tinggi.
