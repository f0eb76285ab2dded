id: tour-125964
region: chungbuk
lat: 36.661897
lng: 127.538437
address: 충청북도 청주시 상당구 성내로 70
importance: 2
category: history
placeType: fortress
designation: historic-site
era: joseon
texts:
  ko:
    name: 상당산성
    description: 상당은 백제 때 청주를 부르던 이름이고, 그 무렵에 이미 이 산에 흙으로 쌓은 성이 있었으리라 짐작합니다. 지금의 화강암 성벽은 1716년에 고쳐 쌓은 것으로, 4킬로미터 넘게 능선을 따라 골짜기 하나를 통째로 감쌉니다. 안에는 오래 버틸 수 있도록 연못 다섯 곳과 절 세 곳, 관아와 창고를 두었습니다. 잔디 비탈 위의 남문에서 성벽에 올라 서쪽으로 걸어 보시기 바랍니다. 청주 시내와 들판이 한눈에 들어와 이 성이 무엇을 지켰는지 알 수 있습니다.
  en:
    name: Sangdangsanseong Fortress
    description: Sangdang was the Baekje name for Cheongju, and an earthen fort probably crowned this mountain even then. The present granite wall, rebuilt in 1716, follows the ridges for more than four kilometres to enclose a whole valley. Inside were five ponds, three temples, offices and storehouses, everything needed to outlast a siege. Climb the grassy slope to the south gate and follow the rampart westward. With the city and its plain spread below, you can see exactly what the garrison was guarding.
  ja:
    name: 上党山城
    description: 上党は百済の時代の清州の呼び名で、そのころすでにこの山には土の城があったと考えられています。今の花崗岩の城壁は1716年に築き直されたもので、尾根伝いに4キロメートル以上続き、谷を丸ごと囲んでいます。内側には長い籠城に備え、五つの池と三つの寺、役所や倉が置かれました。芝生の斜面の上の南門から城壁に上り、西へ歩いてみてください。清州の街と平野が一望でき、この城が何を守っていたのかがわかります。
  zh-Hans:
    name: 上党山城
    description: 上党是百济时代对清州的称呼，据推测，那时这座山上就已有土城。如今的花岗岩城墙重筑于1716年，沿山脊延伸四公里多，把整条山谷围在其中。城内曾有五处池塘、三座寺院以及官署和仓库，足以长期坚守。请从草坡上方的南门登上城墙，向西走去。清州市区和平原尽收眼底，这座城守护的是什么，一望便知。
  es:
    name: Fortaleza Sangdangsanseong
    description: 'Sangdang era el nombre de Cheongju en tiempos de Baekje, y es probable que ya entonces un fuerte de tierra coronara este monte. La actual muralla de granito, reconstruida en 1716, sigue las crestas más de cuatro kilómetros y encierra un valle entero. Dentro había cinco estanques, tres templos, oficinas y almacenes: todo lo necesario para resistir un asedio. Suba por la pradera hasta la puerta sur y recorra el muro hacia el oeste. Con la ciudad y su llanura a los pies, verá qué custodiaba la guarnición.'
  pt:
    name: Fortaleza Sangdangsanseong
    description: 'Sangdang era o nome de Cheongju nos tempos de Baekje, e é provável que já então um forte de terra coroasse este monte. A atual muralha de granito, reconstruída em 1716, segue as cristas por mais de quatro quilômetros e cerca um vale inteiro. Dentro havia cinco lagos, três templos, repartições e armazéns: tudo para resistir a um cerco. Suba o gramado até o portão sul e percorra a muralha rumo ao oeste. Com a cidade e a planície a seus pés, você vê o que a guarnição protegia.'
  vi:
    name: Sơn thành Sangdangsanseong
    description: Sangdang là tên của Cheongju thời Baekje, và có lẽ ngay từ khi ấy trên núi đã có thành đất. Tường granit hiện nay được xây lại năm 1716, chạy hơn bốn kilômét theo sống núi, ôm trọn một thung lũng. Bên trong từng có năm ao, ba ngôi chùa, công đường và kho tàng, đủ để cầm cự khi bị vây. Hãy lên dốc cỏ đến cổng nam rồi theo tường thành về phía tây. Nhìn thành phố và đồng bằng trải bên dưới, bạn sẽ hiểu quân lính xưa canh giữ điều gì.
  th:
    name: ป้อมซังดังซันซอง
    description: ซังดังเป็นชื่อของช็องจูในสมัยแพ็กเจ และคาดว่าบนเขานี้มีป้อมดินมาตั้งแต่ครั้งนั้น กำแพงหินแกรนิตปัจจุบันสร้างใหม่ใน ค.ศ. 1716 ทอดตามสันเขากว่าสี่กิโลเมตรและโอบหุบเขาไว้ทั้งหุบ ภายในเคยมีสระห้าแห่ง วัดสามแห่ง ที่ทำการ และยุ้งฉาง พอให้ต้านการปิดล้อมได้นาน เดินขึ้นเนินหญ้าไปยังประตูใต้แล้วเลาะกำแพงไปทางตะวันตก เมื่อเห็นเมืองและที่ราบเบื้องล่าง ก็จะรู้ว่าป้อมนี้ปกป้องสิ่งใด
  id:
    name: Benteng Sangdangsanseong
    description: Sangdang adalah nama Cheongju pada masa Baekje, dan mungkin saat itu pun sudah ada benteng tanah di gunung ini. Tembok granit yang sekarang dibangun ulang pada 1716, mengikuti punggung bukit lebih dari empat kilometer dan melingkupi satu lembah. Di dalamnya dahulu ada lima kolam, tiga kuil, kantor, dan gudang, cukup untuk bertahan dari pengepungan. Dakilah lereng berumput ke gerbang selatan, lalu susuri tembok ke barat. Dengan kota dan datarannya terhampar di bawah, jelaslah apa yang dijaga pasukan di sini.
