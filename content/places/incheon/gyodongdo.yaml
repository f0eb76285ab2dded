id: tour-973055
region: incheon
lat: 37.780289
lng: 126.280956
address: 인천광역시 강화군 교동면 교동남로 35
importance: 2
category: nature
placeType: island
isTop100: true
texts:
  ko:
    name: 교동도
    description: 이 섬에서 북한 땅까지는 바다 건너 2.6킬로미터입니다. 한국전쟁 때 맞은편 황해도 연백에서 잠시 피란 온 사람들은 끝내 돌아가지 못했고, 고향의 장터를 본떠 대룡시장을 만들었습니다. 2014년 다리가 놓이기까지 외따로 떨어져 있던 탓에 좁은 골목에는 옛 간판과 다방이 그대로 남았습니다. 처마 밑의 제비집도 찾아보십시오. 주민들은 제비를 고향에서 온 손님처럼 아낍니다. 화개산에 오르면 북녘 들판이 보입니다. 군 검문소를 지나니 신분증을 챙기십시오.
  en:
    name: Gyodongdo Island
    description: North Korea lies just 2.6 kilometres across the water. People who fled here from Yeonbaek during the Korean War could never return, and they built Daeryong Market in the image of the one back home. Isolation until a bridge opened in 2014 preserved its narrow lanes, old signs and tearooms. Look under the eaves for the nests of swallows, which residents cherish as visitors from their hometown. From Hwagaesan you can see the northern fields. Bring identification, because the road passes a military checkpoint.
  ja:
    name: 喬桐島
    description: この島から北朝鮮までは、海を挟んでわずか2.6キロです。朝鮮戦争の際に対岸の延白から避難した人々は帰れなくなり、故郷の市場をまねて大龍市場をつくりました。2014年に橋が架かるまで孤立していたため、狭い路地には昔の看板や喫茶店が残っています。軒下のツバメの巣も探してください。住民は故郷からの客のようにツバメを大切にしています。華蓋山からは北の田畑が見えます。軍の検問所を通るので、身分証をお持ちください。
  zh-Hans:
    name: 乔桐岛
    description: 从这座岛隔海到朝鲜，只有2.6公里。朝鲜战争时从对岸延白逃难而来的人们再也没能回去，便仿照家乡的集市建起了大龙市场。2014年大桥通车前，岛上长期与外界隔绝，窄巷、旧招牌和老茶馆因此保留下来。请看看屋檐下的燕子窝，居民们把燕子当作故乡来的客人。登上华盖山，可以望见北方的田野。进岛要经过军方检查站，请携带身份证件。
  es:
    name: Isla Gyodongdo
    description: Corea del Norte queda a solo 2,6 kilómetros, al otro lado del agua. Quienes huyeron aquí desde Yeonbaek durante la guerra nunca pudieron volver y crearon el mercado Daeryong a imagen del de su tierra. El aislamiento, hasta la apertura de un puente en 2014, conservó sus callejuelas, viejos rótulos y salones de té. Busque bajo los aleros los nidos de golondrina, aves que los vecinos aprecian como visitantes de su pueblo natal. Desde el monte Hwagaesan se ven los campos del Norte. Lleve identificación, pues hay un control militar.
  pt:
    name: Ilha Gyodongdo
    description: A Coreia do Norte fica a apenas 2,6 quilômetros, do outro lado da água. Quem fugiu de Yeonbaek para cá durante a guerra nunca pôde voltar e criou o mercado Daeryong à imagem do de sua terra. O isolamento, até a abertura de uma ponte em 2014, preservou as vielas, as placas antigas e as casas de chá. Procure sob os beirais os ninhos de andorinha, que os moradores estimam como visitantes da terra natal. Do monte Hwagaesan avistam-se os campos do Norte. Leve documento, pois há um posto de controle militar.
  vi:
    name: Đảo Gyodongdo
    description: Triều Tiên chỉ cách đảo 2,6 kilômét bên kia mặt nước. Những người từ Yeonbaek chạy sang đây trong chiến tranh không thể trở về, nên đã dựng chợ Daeryong theo hình ảnh khu chợ quê nhà. Sự biệt lập kéo dài đến khi có cầu năm 2014 đã giữ lại các ngõ hẹp, biển hiệu cũ và phòng trà. Hãy tìm tổ én dưới mái hiên, loài chim được dân đảo quý như khách từ cố hương. Từ núi Hwagaesan có thể thấy đồng ruộng phía Bắc. Nhớ mang giấy tờ tùy thân vì phải qua trạm kiểm soát quân sự.
  th:
    name: เกาะคโยดงโด
    description: เกาหลีเหนืออยู่ห่างออกไปอีกฝั่งน้ำเพียง 2.6 กิโลเมตร ผู้ที่หนีสงครามเกาหลีมาจากยอนแบกไม่มีโอกาสกลับบ้าน จึงสร้างตลาดแดรยงตามแบบตลาดบ้านเกิด ความโดดเดี่ยวจนกระทั่งมีสะพานใน ค.ศ. 2014 ช่วยรักษาตรอกแคบ ป้ายเก่า และร้านน้ำชาเอาไว้ ลองมองหารังนกนางแอ่นใต้ชายคา ชาวเกาะรักนกเหล่านี้เหมือนแขกจากบ้านเกิด จากเขาฮวาแกซานมองเห็นทุ่งนาฝั่งเหนือได้ โปรดพกเอกสารประจำตัว เพราะต้องผ่านด่านตรวจของทหาร
  id:
    name: Pulau Gyodongdo
    description: Korea Utara hanya berjarak 2,6 kilometer di seberang perairan. Orang yang mengungsi dari Yeonbaek saat Perang Korea tak pernah bisa pulang, lalu membangun Pasar Daeryong meniru pasar kampung halaman mereka. Keterpencilan hingga jembatan dibuka pada 2014 melestarikan gang sempit, papan nama lama, dan kedai tehnya. Carilah sarang burung layang-layang di bawah atap; warga menyayanginya sebagai tamu dari kampung. Dari Gunung Hwagaesan tampak ladang di Utara. Bawalah kartu identitas, karena jalannya melewati pos pemeriksaan militer.
