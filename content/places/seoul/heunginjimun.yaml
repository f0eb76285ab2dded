id: tour-126514
region: seoul
lat: 37.571221
lng: 127.009718
address: 서울특별시 종로구 종로 288
importance: 2
category: history
placeType: fortress
designation: treasure
era: joseon
texts:
  ko:
    name: 흥인지문
    description: 흔히 동대문이라 부르는 한양 도성의 동쪽 대문입니다. 1396년에 처음 세웠고 지금의 이층 문루는 1869년에 다시 지은 것입니다. 여덟 성문 가운데 이 문에만 반달 모양의 옹성이 둘러 있습니다. 지대가 낮아 지키기 어려웠기 때문으로, 문에 다가선 적을 여러 방향에서 공격할 수 있었습니다. 현판의 글자 수도 세어 보십시오. 다른 대문은 세 글자인데 여기만 네 글자인 것은, 풍수상 약한 동쪽 땅의 기운을 북돋우려는 뜻이었다고 전합니다.
  en:
    name: Heunginjimun Gate
    description: Everyone calls it Dongdaemun, the Great East Gate of Seoul's city wall. First raised in 1396, it owes its present two-storey form to a rebuilding in 1869. Alone among the eight gates, it is wrapped in a half-moon outer wall. The low ground here was hard to defend, and the curve let guards strike attackers from several sides. Count the characters on the signboard, too. The other great gates have three, and the fourth here is said to strengthen the weak energy of the land.
  ja:
    name: 興仁之門
    description: 一般に東大門と呼ばれる、漢陽都城の東の大門です。1396年に初めて建てられ、今の二層の楼門は1869年の再建です。八つの城門のうち、この門だけが半月形の外壁に囲まれています。土地が低く守りにくかったためで、近づく敵を複数の方向から攻撃できました。扁額の文字数も数えてみてください。他の大門は三文字ですが、ここだけ四文字なのは、風水で弱いとされた土地の気を補うためだと伝えられます。
  zh-Hans:
    name: 兴仁之门
    description: 人们通常叫它东大门，它是汉阳都城的东侧正门，始建于1396年，现在的两层门楼是1869年重建的。八座城门中，唯独它围有半月形的瓮城。这一带地势低，难以防守，有了瓮城，守军就能从几个方向攻击来敌。请再数一数匾额上的字：其他大门都是三个字，这里却有四个，据说多出的一字是为了补足此处偏弱的地气。
  es:
    name: Puerta Heunginjimun
    description: Todos la llaman Dongdaemun, la Gran Puerta del Este de la muralla de Seúl. Levantada en 1396, debe su forma actual de dos pisos a una reconstrucción de 1869. Es la única de las ocho puertas envuelta por un muro exterior en media luna. Este terreno bajo era difícil de defender, y la curva permitía atacar al enemigo desde varios lados. Cuente también los caracteres del letrero. Las otras grandes puertas tienen tres, y se dice que aquí el cuarto refuerza la débil energía del lugar.
  pt:
    name: Portão Heunginjimun
    description: Todos o chamam de Dongdaemun, o Grande Portão do Leste da muralha de Seul. Erguido em 1396, deve a forma atual, de dois andares, a uma reconstrução de 1869. É o único dos oito portões envolvido por um muro externo em meia-lua. O terreno baixo era difícil de defender, e a curva permitia atingir o inimigo de vários lados. Conte também os caracteres da placa. Os outros grandes portões têm três, e diz-se que aqui o quarto reforça a energia fraca do lugar.
  vi:
    name: Cổng Heunginjimun
    description: Ai cũng gọi đây là Dongdaemun, tức Đông Đại Môn của tường thành Seoul. Dựng lần đầu năm 1396, cổng có dáng hai tầng hiện nay từ lần xây lại năm 1869. Trong tám cổng thành, chỉ cổng này có lớp tường ngoài hình bán nguyệt. Đất ở đây thấp, khó phòng thủ, và vòng tường cho phép quân giữ thành đánh địch từ nhiều phía. Hãy thử đếm chữ trên tấm biển. Các cổng lớn khác có ba chữ, còn chữ thứ tư ở đây tương truyền để bồi thêm vượng khí cho thế đất yếu.
  th:
    name: ประตูฮึงอินจีมุน
    description: ใคร ๆ ก็เรียกประตูนี้ว่าทงแดมุน หรือประตูใหญ่ทิศตะวันออกของกำแพงเมืองโซล สร้างครั้งแรกใน ค.ศ. 1396 ส่วนหอสองชั้นที่เห็นสร้างใหม่ใน ค.ศ. 1869 ในบรรดาแปดประตู มีเพียงแห่งนี้ที่มีกำแพงชั้นนอกรูปครึ่งวงกลม เพราะพื้นที่ต่ำป้องกันยาก แนวโค้งจึงช่วยให้โจมตีข้าศึกได้หลายทิศ ลองนับตัวอักษรบนป้ายด้วย ประตูใหญ่อื่นมีสามตัว แต่ที่นี่มีสี่ ว่ากันว่าเพื่อเสริมพลังของผืนดินที่อ่อนตามหลักฮวงจุ้ย
  id:
    name: Gerbang Heunginjimun
    description: Semua orang menyebutnya Dongdaemun, Gerbang Besar Timur pada tembok kota Seoul. Pertama didirikan pada 1396, bentuk dua tingkatnya sekarang berasal dari pembangunan ulang tahun 1869. Dari delapan gerbang, hanya ini yang dilindungi tembok luar berbentuk setengah lingkaran. Tanah rendah di sini sulit dipertahankan, dan lengkungan itu memungkinkan penjaga menyerang musuh dari beberapa sisi. Hitung pula aksara pada papan namanya. Gerbang besar lain memiliki tiga, dan aksara keempat di sini konon memperkuat energi tanah yang lemah.
