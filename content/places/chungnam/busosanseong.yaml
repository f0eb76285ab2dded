id: tour-125988
region: chungnam
lat: 36.285484
lng: 126.913349
address: 충청남도 부여군 부여읍 부소로 15
importance: 3
category: history
placeType: fortress
designation: historic-site
era: baekje
worldHeritageId: 1477
isTop100: true
texts:
  ko:
    name: 관북리 유적과 부소산성
    description: 산 아래 너른 터인 관북리에는 백제의 마지막 도읍 사비의 왕궁이 있었던 것으로 봅니다. 그 뒤의 부소산은 평소에는 왕실의 후원이었고 전쟁 때에는 마지막 피난처였습니다. 숲길 옆으로 이어지는 나지막한 흙둑이 바로 성벽입니다. 길 끝의 낙화암에는 660년 신라와 당의 군대에 도성이 함락될 때 궁녀들이 강으로 몸을 던졌다는 전설이 전합니다. 절벽 아래 고란사로 내려가면 배를 타고 백마강에서 바위를 올려다볼 수 있습니다.
  en:
    name: Busosanseong Fortress and Gwanbuk-ri Site
    description: The open ground at Gwanbuk-ri is thought to have held the palace of Sabi, Baekje's last capital. The hill behind it served as a royal garden in peace and a final refuge in war. Those low earthen banks beside the woodland path are its walls. The trail leads to Nakhwaam, the Rock of Falling Flowers, where legend says court women leapt into the river as Silla and Tang armies took the city in 660. Descend to Goransa Temple for a boat ride beneath the cliff.
  ja:
    name: 官北里遺跡と扶蘇山城
    description: ふもとに広がる官北里には、百済最後の都、泗沘の王宮があったと考えられています。背後の扶蘇山は、ふだんは王室の庭園、戦のときは最後の避難所でした。森の道に沿って続く低い土手が城壁です。道の先の落花岩には、660年に新羅と唐の軍によって都が落ちたとき、宮女たちが川へ身を投げたという伝説が残ります。崖の下の皐蘭寺まで下りると、船に乗って白馬江から岩を見上げられます。
  zh-Hans:
    name: 官北里遗址与扶苏山城
    description: 山脚下开阔的官北里，被认为是百济最后的都城泗沘的王宫所在。背后的扶苏山平时是王室后苑，战时则是最后的避难之所。林间小路旁那道低矮的土埂就是城墙。路的尽头是落花岩，相传660年新罗与唐朝联军攻陷都城时，宫女们从这里投江。下到崖底的皋兰寺，可以乘船从白马江上仰望这面绝壁。
  es:
    name: Fortaleza Busosanseong y Yacimiento de Gwanbuk-ri
    description: Se cree que en la explanada de Gwanbuk-ri estuvo el palacio de Sabi, última capital de Baekje. La colina de detrás era jardín real en la paz y último refugio en la guerra. Los terraplenes bajos junto al sendero son sus murallas. El camino lleva a Nakhwaam, la Roca de las Flores Caídas, desde donde, según la leyenda, las damas de la corte saltaron al río cuando Silla y Tang tomaron la ciudad en 660. Baje al templo Goransa para navegar al pie del acantilado.
  pt:
    name: Fortaleza Busosanseong e Sítio de Gwanbuk-ri
    description: Acredita-se que no descampado de Gwanbuk-ri ficava o palácio de Sabi, a última capital de Baekje. A colina atrás era jardim real na paz e último refúgio na guerra. Os aterros baixos ao lado da trilha são suas muralhas. O caminho leva a Nakhwaam, a Rocha das Flores Caídas, de onde, diz a lenda, as damas da corte saltaram no rio quando os exércitos de Silla e Tang tomaram a cidade, em 660. Desça ao templo Goransa para passear de barco ao pé do penhasco.
  vi:
    name: Thành Busosanseong và di tích Gwanbuk-ri
    description: Bãi đất rộng ở Gwanbuk-ri được cho là nơi đặt hoàng cung Sabi, kinh đô cuối cùng của Baekje. Ngọn đồi phía sau là vườn ngự lúc thái bình và nơi cố thủ khi có chiến tranh. Những bờ đất thấp bên lối rừng chính là tường thành. Con đường dẫn tới Nakhwaam, vách Hoa Rơi, nơi tương truyền các cung nữ gieo mình xuống sông khi quân Silla và nhà Đường chiếm thành năm 660. Hãy xuống chùa Goransa để đi thuyền dưới chân vách đá.
  th:
    name: ป้อมพูโซซันซองและแหล่งโบราณคดีควันบุกรี
    description: เชื่อกันว่าลานกว้างที่ควันบุกรีเคยเป็นที่ตั้งวังแห่งซาบี ราชธานีสุดท้ายของแพ็กเจ เนินเขาด้านหลังเป็นอุทยานหลวงในยามสงบและที่มั่นสุดท้ายในยามศึก คันดินเตี้ยข้างทางเดินในป่าก็คือกำแพงป้อม เส้นทางนำไปสู่นักฮวาอัม หรือผาดอกไม้ร่วง ซึ่งตำนานว่าเหล่านางในกระโดดลงแม่น้ำเมื่อทัพชิลลาและถังยึดเมืองใน ค.ศ. 660 เดินลงไปที่วัดโครันซาแล้วนั่งเรือชมหน้าผาจากเบื้องล่างได้
  id:
    name: Benteng Busosanseong dan Situs Gwanbuk-ri
    description: Tanah lapang di Gwanbuk-ri diduga merupakan lokasi istana Sabi, ibu kota terakhir Baekje. Bukit di belakangnya menjadi taman raja pada masa damai dan perlindungan terakhir saat perang. Tanggul tanah rendah di sisi jalan hutan itulah temboknya. Jalur ini menuju Nakhwaam, Batu Bunga Gugur, tempat para dayang konon terjun ke sungai ketika pasukan Silla dan Tang merebut kota pada 660. Turunlah ke Kuil Goransa untuk naik perahu di bawah tebing.
