id: tour-250462
region: jeonbuk
lat: 35.971585
lng: 127.055722
address: 전북특별자치도 익산시 왕궁면 궁성로 666
importance: 3
category: history
placeType: historic-site
designation: historic-site
era: baekje
worldHeritageId: 1477
texts:
  ko:
    name: 왕궁리 유적
    description: 왕궁리라는 마을 이름이 사실이었음은 발굴로 밝혀졌습니다. 7세기 전반 백제 무왕이 이 낮은 언덕에 궁궐을 지었고, 뒷날 그 자리는 절로 바뀌었습니다. 홀로 선 오층석탑이 그 절의 자취입니다. 긴 네모꼴 담장 안에서 남쪽은 정무 공간, 북쪽은 물길이 굽이도는 후원이었습니다. 금과 유리를 다루던 공방과 배수로를 갖춘 대형 화장실 터도 찾아보시기 바랍니다. 가까운 미륵사지와 함께 세계유산 백제역사유적지구에 속합니다.
  en:
    name: Wanggung-ri Archaeological Site
    description: The village name means royal palace, and excavation proved it right. King Mu of Baekje built a residence on this low hill in the early seventh century. It later became a temple, of which the solitary five-storey pagoda remains. Within the long rectangular wall, state halls stood to the south and a garden with winding watercourses to the north. Look for the gold and glass workshops and the large latrines with their own drains. With nearby Mireuksa, it belongs to the World Heritage Baekje Historic Areas.
  ja:
    name: 王宮里遺跡
    description: 王宮里という村の名が本当だったことは、発掘で明らかになりました。7世紀前半、百済の武王がこの低い丘に宮殿を建て、のちにそこは寺に変わりました。ぽつんと立つ五重石塔がその名残です。長方形の塀の内側は、南が政務の場、北が水路の巡る庭園でした。金やガラスを加工した工房と、排水路を備えた大型の便所の跡も探してみてください。近くの弥勒寺跡とともに、世界遺産の百済歴史遺跡地区に含まれています。
  zh-Hans:
    name: 王宫里遗址
    description: 考古发掘证实，王宫里这个村名并非虚传。7世纪前期，百济武王在这座低丘上兴建宫殿，后来这里改为寺院，孤零零的五层石塔就是寺院的遗存。长方形的宫墙之内，南部是处理政务的殿堂，北部是水渠蜿蜒的后苑。请找一找加工黄金和玻璃的作坊遗迹，以及带排水沟的大型厕所遗迹。这里与附近的弥勒寺址同属世界遗产百济历史遗迹区。
  es:
    name: Yacimiento de Wanggung-ri
    description: El nombre del pueblo significa palacio real, y las excavaciones le dieron la razón. El rey Mu de Baekje levantó una residencia en esta loma a principios del siglo séptimo. Después fue un templo, del que queda la solitaria pagoda de cinco pisos. Dentro del largo muro rectangular, los salones de gobierno ocupaban el sur, y un jardín de canales sinuosos, el norte. Busque los talleres de oro y vidrio y las grandes letrinas con desagüe. Junto con el cercano Mireuksa, integra las Zonas Históricas de Baekje, Patrimonio Mundial.
  pt:
    name: Sítio Arqueológico de Wanggung-ri
    description: O nome da aldeia significa palácio real, e as escavações lhe deram razão. O rei Mu de Baekje ergueu uma residência nesta colina baixa no início do século sétimo. Mais tarde ela virou templo, do qual resta o solitário pagode de cinco andares. Dentro do longo muro retangular, os salões de governo ficavam ao sul, e um jardim de canais sinuosos, ao norte. Procure as oficinas de ouro e vidro e as grandes latrinas com escoamento. Com o vizinho Mireuksa, integra as Áreas Históricas de Baekje, Patrimônio Mundial.
  vi:
    name: Di chỉ Wanggung-ri
    description: Tên làng có nghĩa là vương cung, và khai quật đã chứng minh điều đó. Đầu thế kỷ thứ bảy, vua Mu của Baekje xây cung điện trên ngọn đồi thấp này. Về sau nơi đây thành chùa, nay còn lại ngọn tháp đá năm tầng đơn độc. Bên trong vòng tường chữ nhật, phía nam là nơi bàn việc nước, phía bắc là khu vườn có dòng nước uốn quanh. Hãy tìm dấu tích xưởng chế tác vàng, thủy tinh và nhà xí lớn có rãnh thoát. Cùng Mireuksa gần đó, nơi này thuộc Di sản Thế giới Khu di tích lịch sử Baekje.
  th:
    name: แหล่งโบราณคดีวังกุงนี
    description: ชื่อหมู่บ้านนี้แปลว่าพระราชวัง และการขุดค้นก็พิสูจน์ว่าเป็นจริง พระเจ้ามูแห่งแพ็กเจสร้างวังบนเนินเตี้ยนี้ในต้นศตวรรษที่เจ็ด ต่อมาวังกลายเป็นวัด ซึ่งเหลือเจดีย์หินห้าชั้นตั้งอยู่โดดเดี่ยว ภายในกำแพงสี่เหลี่ยมผืนผ้า ด้านใต้เป็นที่ว่าราชการ ด้านเหนือเป็นสวนที่มีทางน้ำคดเคี้ยว ลองมองหาร่องรอยโรงช่างทองและแก้ว กับส้วมขนาดใหญ่ที่มีรางระบายน้ำ ที่นี่และวัดมีรึกซาซึ่งอยู่ใกล้กันเป็นส่วนหนึ่งของมรดกโลกพื้นที่ประวัติศาสตร์แพ็กเจ
  id:
    name: Situs Arkeologi Wanggung-ri
    description: Nama desa ini berarti istana raja, dan penggalian membuktikannya. Raja Mu dari Baekje membangun kediaman di bukit rendah ini pada awal abad ketujuh. Kemudian tempatnya menjadi kuil, yang kini menyisakan satu pagoda lima tingkat. Di dalam tembok persegi panjang, balai pemerintahan berada di selatan dan taman dengan saluran air berkelok di utara. Carilah bekas bengkel emas dan kaca serta jamban besar bersaluran pembuangan. Bersama Mireuksa di dekatnya, situs ini termasuk Warisan Dunia Kawasan Bersejarah Baekje.
