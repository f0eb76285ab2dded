id: tour-125503
region: gyeonggi
lat: 37.168606
lng: 126.62447
address: 경기도 화성시 서신면 해안길 421-12
importance: 2
category: nature
placeType: island
isTop100: true
texts:
  ko:
    name: 제부도
    description: 이 작은 섬으로 가는 찻길은 바다가 열어 줍니다. 하루 두 번 썰물이 되면 갯벌 사이로 2킬로미터 남짓한 도로가 드러났다가 밀물에 다시 잠깁니다. 섬 북쪽의 빨간 등대에서 절벽을 따라 놓인 산책로를 걸으면 해변이 나오고, 남쪽 끝에는 매바위가 솟아 있습니다. 서쪽 바닷가에는 조개구이집이 늘어서 있으며 젖은 갯벌에 번지는 노을이 특히 아름답습니다. 길이 열리는 시각은 날마다 다르니, 들어가기 전에 나올 시간까지 꼭 확인하십시오.
  en:
    name: Jebudo Island
    description: The sea decides when you can drive to this little island. Twice a day the tide draws back to reveal a road of about two kilometres across the mudflats, then covers it again. From the red lighthouse in the north, a boardwalk follows the cliffs to the beach, and the Falcon Rocks rise at the southern tip. Grilled clam restaurants line the western shore, where sunset spreads across the wet flats. Crossing times change daily, so check your return before you set out.
  ja:
    name: 済扶島
    description: この小さな島へ車で渡れる時間は、海が決めます。一日二回、潮が引くと干潟の間に約2キロの道が現れ、満ちると再び沈みます。北の赤い灯台から崖沿いの遊歩道を進むと浜に出て、南の端には鷹岩がそびえています。西の海岸には貝焼きの店が並び、ぬれた干潟に広がる夕焼けが見事です。道が通れる時刻は毎日変わりますので、渡る前に帰りの時間まで必ず確かめてください。
  zh-Hans:
    name: 济扶岛
    description: 什么时候能开车上这座小岛，由大海说了算。每天两次退潮时，滩涂间会露出一条约两公里长的道路，涨潮后又没入水中。从北端的红色灯塔出发，沿着崖边栈道可以走到海滩，南端则耸立着鹰岩。西岸排列着烤贝餐馆，晚霞在湿润的滩涂上铺展开来。通行时间每天都不同，上岛之前请务必查好返程的时段。
  es:
    name: Isla Jebudo
    description: 'El mar decide cuándo se puede llegar en coche a esta pequeña isla. Dos veces al día, la marea se retira y descubre una carretera de unos dos kilómetros entre el fango, que luego vuelve a cubrir. Desde el faro rojo del norte, una pasarela bordea los acantilados hasta la playa, y en la punta sur se alzan las Rocas del Halcón. En la orilla oeste abundan los restaurantes de almejas a la parrilla, frente al ocaso reflejado en la marisma. El horario de paso cambia a diario: compruebe la vuelta antes de cruzar.'
  pt:
    name: Ilha Jebudo
    description: 'É o mar que decide quando se pode chegar de carro a esta ilhota. Duas vezes por dia, a maré recua e revela uma estrada de uns dois quilômetros em meio ao lodo, para depois cobri-la de novo. Do farol vermelho, ao norte, uma passarela acompanha as falésias até a praia, e na ponta sul erguem-se as Rochas do Falcão. Restaurantes de mariscos grelhados ocupam a costa oeste, onde o pôr do sol se espalha pelo chão molhado. Os horários de travessia mudam todo dia: confira a volta antes de ir.'
  vi:
    name: Đảo Jebudo
    description: Biển quyết định khi nào bạn có thể lái xe ra hòn đảo nhỏ này. Mỗi ngày hai lần, thủy triều rút để lộ con đường dài chừng hai kilômét giữa bãi bùn, rồi lại phủ kín. Từ ngọn hải đăng đỏ phía bắc, lối ván men vách đá dẫn tới bãi biển, còn ở mũi nam sừng sững cụm Đá Chim Ưng. Quán nghêu sò nướng nằm dọc bờ tây, nơi hoàng hôn loang trên mặt bãi ướt. Giờ thông đường thay đổi mỗi ngày, nên hãy xem cả giờ về trước khi đi.
  th:
    name: เกาะเชบูโด
    description: ทะเลเป็นผู้กำหนดว่าคุณจะขับรถไปเกาะเล็ก ๆ นี้ได้เมื่อไร วันละสองครั้งน้ำจะลดจนเผยถนนยาวราวสองกิโลเมตรกลางหาดเลน แล้วกลับมาท่วมอีก จากประภาคารสีแดงทางเหนือมีทางเดินไม้เลียบผาไปถึงชายหาด ส่วนปลายด้านใต้มีโขดหินเหยี่ยวตั้งตระหง่าน ฝั่งตะวันตกเรียงรายด้วยร้านหอยเผา และมีแสงอาทิตย์ตกทาบบนเลนเปียก เวลาข้ามเปลี่ยนทุกวัน จึงควรตรวจสอบเวลากลับก่อนออกเดินทาง
  id:
    name: Pulau Jebudo
    description: Lautlah yang menentukan kapan Anda bisa berkendara ke pulau kecil ini. Dua kali sehari air surut dan menyingkap jalan sekitar dua kilometer di tengah dataran lumpur, lalu menutupinya lagi. Dari mercusuar merah di utara, jalur papan menyusuri tebing menuju pantai, dan Batu Elang menjulang di ujung selatan. Rumah makan kerang bakar berjajar di pesisir barat, tempat cahaya senja menyebar di lumpur basah. Waktu penyeberangan berubah setiap hari, jadi periksa jadwal pulang sebelum berangkat.
