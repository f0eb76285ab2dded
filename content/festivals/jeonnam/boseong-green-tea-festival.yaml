id: tour-553299
region: jeonnam
lat: 34.719838
lng: 127.081721
address: 전남광주통합특별시 보성군 보성읍 녹차로 775
importance: 3
startDate: '2026-05-01'
endDate: '2026-05-05'
texts:
  ko:
    name: 보성다향대축제
    description: 햇차를 거두는 철이면 보성의 산비탈을 감아 도는 차밭이 가장 밝은 연둣빛을 띱니다. 한국의 대표 녹차 산지에서 열리는 이 축제에서는 바구니를 들고 이랑에 들어가 어린잎을 딸 수 있습니다. 뜨거운 솥에 덖고 손으로 비벼 차를 만드는 법도 배웁니다. 마지막에는 차밭을 바라보며 천천히 한 잔을 우려 보시기 바랍니다.
  en:
    name: Boseong Green Tea Festival
    description: At the spring harvest, the tea terraces that curl around Boseong's hillsides are at their brightest green. This festival in Korea's leading green tea district lets you take a basket into the rows and pick young leaves. You can also learn to roast them in a hot pan and roll them by hand. End with an unhurried cup overlooking the fields.
  ja:
    name: 宝城茶香大祭り
    description: 新茶の季節、宝城の山肌を巡る茶畑は一年で最も明るい緑になります。韓国を代表する緑茶の産地で開かれるこの祭りでは、かごを手に畝へ入り、若葉を摘むことができます。熱い釜で炒り、手でもんでお茶にする方法も学べます。最後は茶畑を眺めながら、ゆっくり一杯をどうぞ。
  zh-Hans:
    name: 宝城茶香大庆典
    description: 采收新茶时，盘绕宝城山坡的茶田绿得最鲜亮。在这个韩国代表性的绿茶产地，游客可以提着篮子走进茶垄，亲手采下嫩叶，还能学习用热锅杀青、用手揉捻。最后对着满山茶田，慢慢泡上一杯。
  es:
    name: Festival del Té Verde de Boseong
    description: En la cosecha de primavera, las terrazas que ciñen las laderas de Boseong lucen su verde más vivo. Esta fiesta de la principal comarca coreana del té verde permite entrar con una cesta entre las hileras y recoger brotes. También se aprende a tostarlos y enrollarlos a mano. Termine con una taza sin prisas frente a los campos.
  pt:
    name: Festival do Chá Verde de Boseong
    description: Na colheita da primavera, os terraços que contornam as encostas de Boseong exibem seu verde mais vivo. Nesta festa da principal região de chá verde da Coreia, você entra com um cesto entre as fileiras e colhe folhas novas. Também aprende a tostá-las no tacho e enrolá-las à mão. Termine com uma xícara sem pressa diante dos campos.
  vi:
    name: Lễ hội trà xanh Boseong
    description: Vào vụ xuân, những bậc chè uốn quanh sườn đồi Boseong xanh tươi nhất. Tại lễ hội của vùng trà xanh hàng đầu Hàn Quốc, bạn được xách giỏ vào luống hái búp non. Bạn cũng có thể học sao chè trên chảo nóng và vò bằng tay. Cuối cùng, hãy thong thả nhấp một chén trà trước đồi chè.
  th:
    name: เทศกาลชาเขียวโพซอง
    description: ในฤดูเก็บชาใหม่ ไร่ชาขั้นบันไดที่โอบไหล่เขาโพซองจะเขียวสดที่สุด เทศกาลในแหล่งชาเขียวชั้นนำของเกาหลีนี้เปิดให้ถือตะกร้าเข้าไปเด็ดยอดอ่อน ทั้งยังได้เรียนวิธีคั่วในกระทะร้อนและนวดใบชาด้วยมือ ปิดท้ายด้วยการจิบชาช้า ๆ พลางมองไร่
  id:
    name: Festival Teh Hijau Boseong
    description: Saat panen musim semi, teras teh yang melingkari lereng Boseong tampak paling hijau. Festival di sentra teh hijau utama Korea ini mengajak Anda membawa keranjang ke sela barisan dan memetik pucuk muda. Anda juga bisa belajar menyangrai dan menggulungnya dengan tangan. Akhiri dengan secangkir teh sambil memandang kebun.
