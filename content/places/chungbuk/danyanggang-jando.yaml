id: tour-2604656
region: chungbuk
lat: 36.97805
lng: 128.339823
address: 충청북도 단양군 적성면 애곡리
importance: 2
category: nature
placeType: river
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 단양강 잔도
    description: 잔도는 길을 낼 수 없는 벼랑에 선반처럼 매단 길을 말합니다. 단양 사람들이 단양강이라 부르는 남한강 가의 이 암벽도 예전에는 다가가기 어려웠습니다. 지금은 1.2킬로미터의 길이 거의 오르내림 없이 이어져, 한쪽으로는 바위틈의 나무를, 다른 쪽으로는 강물을 보며 걷습니다. 군데군데 격자 바닥 아래로 수면이 보이고 가까운 철교로는 기차가 지나갑니다. 길 끝은 만천하스카이워크 입구로 이어지며, 저녁에는 조명이 강물에 비칩니다.
  en:
    name: Danyanggang Cliff Walk
    description: A jando is a path hung like a shelf from a cliff too steep for a road. This one follows a once inaccessible rock face above the Namhangang, which people here call the Danyang River. It runs almost level for 1.2 kilometres, with trees rooted in crevices on one side and open water on the other. Gratings let you look straight down, and trains rumble over the bridge nearby. The far end leads to Mancheonha Skywalk, and in the evening lights trace the route across the water.
  ja:
    name: 丹陽江桟道
    description: 桟道とは、道をつけられない崖に棚のように架けた道のことです。地元で丹陽江と呼ばれる南漢江沿いのこの岩壁も、かつては近づきにくい場所でした。今は1.2キロメートルの道がほぼ平らに続き、片側に岩の割れ目の木々を、反対側に川を見ながら歩けます。ところどころ格子の床から水面がのぞき、近くの鉄橋を列車が渡ります。道の先は満天下スカイウォークの入口に通じ、夜には明かりが川面に映ります。
  zh-Hans:
    name: 丹阳江栈道
    description: 栈道是在无法开路的悬崖上像搁板一样架起的通道。当地人把这一段南汉江叫作丹阳江，江边的这面岩壁过去很难靠近。如今1.2公里长的步道几乎没有起伏，一侧是扎根石缝的树木，另一侧是开阔的江水。脚下不时出现能看见水面的格栅，火车从附近的铁桥上隆隆驶过。栈道尽头通往满天下天空步道，入夜后灯光会倒映在江中。
  es:
    name: Pasarela del Río Danyanggang
    description: Un jando es un camino colgado como una repisa en un precipicio donde no cabe otro. Este bordea una pared antes inaccesible sobre el Namhangang, al que aquí llaman río Danyang. Discurre casi llano durante 1,2 kilómetros, con árboles aferrados a las grietas a un lado y el agua al otro. Unas rejillas dejan mirar justo debajo, y los trenes retumban en el puente cercano. El final conduce al mirador Mancheonha, y al anochecer las luces dibujan el recorrido sobre el río.
  pt:
    name: Passarela do Rio Danyanggang
    description: Jando é um caminho pendurado como prateleira em um penhasco onde não cabe estrada. Este acompanha um paredão antes inacessível sobre o Namhangang, que aqui chamam de rio Danyang. Segue quase plano por 1,2 quilômetro, com árvores agarradas às fendas de um lado e a água do outro. Grades no piso deixam olhar direto para baixo, e trens ressoam na ponte vizinha. O fim leva ao mirante Mancheonha, e à noite as luzes desenham o trajeto sobre o rio.
  vi:
    name: Đường ven vách đá Danyanggang
    description: Jando là lối đi gắn như chiếc kệ vào vách núi quá dốc để mở đường. Lối này men theo vách đá từng khó tiếp cận bên sông Namhangang, mà dân ở đây gọi là sông Danyang. Đường dài 1,2 kilômét, gần như bằng phẳng, một bên là cây bám kẽ đá, bên kia là mặt nước. Qua sàn lưới bạn nhìn được thẳng xuống sông, còn tàu hỏa chạy qua cây cầu gần đó. Cuối đường dẫn đến đài Mancheonha, và buổi tối ánh đèn soi bóng xuống dòng nước.
  th:
    name: ทางเดินริมผาทันยังกัง
    description: ชันโดคือทางเดินที่ยึดไว้เหมือนชั้นวางของบนผาที่ชันเกินจะตัดถนน เส้นนี้เลียบผาซึ่งเคยเข้าถึงยากริมแม่น้ำนัมฮันกัง ที่คนแถบนี้เรียกว่าแม่น้ำทันยัง ทางเกือบราบตลอด 1.2 กิโลเมตร ด้านหนึ่งเป็นต้นไม้ตามซอกหิน อีกด้านเป็นผืนน้ำ บางช่วงมองลอดตะแกรงลงไปได้ และมีรถไฟแล่นข้ามสะพานใกล้ ๆ ปลายทางเชื่อมกับมันชอนฮาสกายวอล์ก ส่วนยามค่ำแสงไฟจะสะท้อนเป็นแนวบนแม่น้ำ
  id:
    name: Jalur Tebing Danyanggang
    description: Jando adalah jalan yang ditempelkan seperti rak pada tebing yang terlalu curam. Jalur ini menyusuri dinding batu yang dulu sulit dijangkau di atas Namhangang, yang oleh warga disebut Sungai Danyang. Panjangnya 1,2 kilometer dan hampir datar, dengan pohon di celah batu pada satu sisi dan air di sisi lain. Lantai berkisi memperlihatkan sungai di bawah, sementara kereta menderu di jembatan terdekat. Ujungnya menuju Anjungan Mancheonha, dan pada malam hari lampunya terpantul di air.
