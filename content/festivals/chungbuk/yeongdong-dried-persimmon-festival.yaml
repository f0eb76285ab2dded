id: tour-650690
region: chungbuk
lat: 36.173792
lng: 127.775469
address: 충청북도 영동군 영동읍 영동천2길 1
importance: 2
startDate: '2027-01-22'
endDate: '2027-01-24'
texts:
  ko:
    name: 영동곶감축제
    description: 영동은 가로수까지 감나무인 고장입니다. 가을에 깎아 매단 떫은 감이 찬 바람에 말라 달고 쫀득한 곶감이 되면, 농가들이 영동천 둔치에 장을 폅니다. 마음에 드는 곶감을 고르고 곶감 디저트도 만들어 볼 수 있습니다. 아이들은 빙어를 잡고 불가에서 겨울 간식을 구우며 놉니다.
  en:
    name: Yeongdong Dried Persimmon Festival
    description: In Yeongdong even the street trees are persimmons. The astringent fruit is peeled and hung in autumn, and once cold winds have made it sweet and chewy, growers set up a market beside Yeongdongcheon Stream. Choose your favorites or try making a persimmon dessert. Children keep busy catching smelt and roasting winter snacks by the fire.
  ja:
    name: 永同干し柿祭り
    description: 永同は街路樹まで柿の木という土地です。秋に皮をむいてつるした渋柿が、寒風で甘くもっちりと仕上がるころ、農家が永同川の河原に市を開きます。好みの干し柿を選んだり、干し柿のデザートを作ったりできます。子どもたちはワカサギを捕まえ、火のそばで冬のおやつを焼いて遊びます。
  zh-Hans:
    name: 永同柿饼节
    description: 在永同，连行道树都是柿子树。秋天削皮挂起的涩柿经寒风吹得香甜软糯，农户便在永同川畔摆开集市。可以挑选中意的柿饼，也可以学做柿饼甜点。孩子们则忙着捉冰鱼，围着火烤冬日零食。
  es:
    name: Festival del Caqui Seco de Yeongdong
    description: En Yeongdong hasta los árboles de las calles son caquis. La fruta, áspera en otoño, se pela y se cuelga, y cuando el viento frío la deja dulce y tierna, los productores montan un mercado junto al arroyo Yeongdongcheon. Elija sus favoritos o prepare un postre de caqui. Los niños se entretienen pescando eperlanos y asando bocados de invierno.
  pt:
    name: Festival do Caqui Seco de Yeongdong
    description: Em Yeongdong, até as árvores das ruas são caquizeiros. A fruta adstringente é descascada e pendurada no outono e, quando o vento frio a deixa doce e macia, os produtores montam uma feira junto ao riacho Yeongdongcheon. Escolha seus preferidos ou prepare uma sobremesa de caqui. As crianças se divertem pegando eperlanos e assando petiscos de inverno.
  vi:
    name: Lễ hội hồng khô Yeongdong
    description: Ở Yeongdong, đến cây ven đường cũng là cây hồng. Quả chát được gọt vỏ, treo từ mùa thu, và khi gió lạnh hong chúng ngọt dẻo, nhà vườn họp chợ bên suối Yeongdongcheon. Bạn có thể chọn loại ưng ý hay thử làm món tráng miệng từ hồng khô. Trẻ em thì mải bắt cá ốt me và nướng quà vặt bên bếp lửa.
  th:
    name: เทศกาลลูกพลับแห้งยองดง
    description: ที่ยองดง แม้แต่ต้นไม้ริมถนนก็เป็นต้นพลับ ผลฝาดถูกปอกและแขวนไว้ตั้งแต่ฤดูใบไม้ร่วง พอลมหนาวทำให้หวานหนึบ ชาวสวนก็เปิดตลาดริมลำน้ำยองดงชอน จะเลือกซื้อที่ถูกใจหรือลองทำขนมจากลูกพลับแห้งก็ได้ ส่วนเด็ก ๆ เพลินกับการจับปลาสเมลต์และปิ้งของว่างข้างกองไฟ
  id:
    name: Festival Kesemek Kering Yeongdong
    description: Di Yeongdong, pohon peneduh jalan pun kesemek. Buah sepatnya dikupas dan digantung pada musim gugur, dan setelah angin dingin membuatnya manis serta kenyal, petani membuka pasar di tepi Kali Yeongdongcheon. Pilih kesukaan Anda atau coba membuat kudapan kesemek. Anak-anak asyik menangkap ikan smelt dan memanggang camilan di dekat api.
