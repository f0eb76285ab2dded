id: tour-128202
region: ulsan
lat: 35.5478
lng: 129.2962
address: 울산광역시 중구 샛강남길 5
importance: 3
category: nature
placeType: garden
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 태화강 국가정원
    description: 울산이 공업 도시로 급성장하던 시절, 태화강은 죽음의 강이라 불렸습니다. 시와 시민이 여러 해 물을 되살린 끝에 연어가 돌아왔고, 2019년 이 강변은 한국의 두 번째 국가정원이 되었습니다. 중심은 강을 따라 약 4킬로미터 이어지는 십리대숲입니다. 숲 안에 들어서면 도시의 소음 대신 대나무 부딪치는 소리가 들립니다. 여름에는 백로가 둥지를 틀고, 겨울 해 질 녘에는 떼까마귀 수만 마리가 대숲 위를 맴돕니다.
  en:
    name: Taehwagang National Garden
    description: During Ulsan's industrial boom, the Taehwa was called a dead river. Years of cleanup by the city and its residents brought the salmon back, and in 2019 these banks became Korea's second national garden. At its heart is Simnidaesup, a bamboo grove that follows the water for about four kilometres. Step inside and the traffic gives way to the knocking of stems in the wind. Egrets nest along the river in summer, and on winter evenings tens of thousands of rooks wheel above the bamboo.
  ja:
    name: 太和江国家庭園
    description: 蔚山が工業都市として急成長したころ、太和江は「死の川」と呼ばれました。市と市民が長年かけて水をよみがえらせると鮭が戻り、2019年、この川辺は韓国で2番目の国家庭園になりました。中心は、川沿いに約4キロ続く十里竹林です。中に入ると、車の音に代わって竹の触れ合う音が聞こえてきます。夏には白鷺が巣を作り、冬の夕暮れには数万羽のミヤマガラスが竹林の上を舞います。
  zh-Hans:
    name: 太和江国家庭园
    description: 在蔚山工业飞速发展的年代，太和江曾被称为“死亡之河”。市政府和市民经过多年治理，让鲑鱼重新洄游，2019年这片江岸成为韩国第二座国家庭园。园区的核心是沿江绵延约四公里的十里竹林。走进林中，车流声便被竹竿随风相碰的声音取代。夏天有白鹭在江边筑巢，冬日黄昏则有数万只秃鼻乌鸦在竹林上空盘旋。
  es:
    name: Jardín Nacional del Taehwagang
    description: Durante el auge industrial de Ulsan, al Taehwa lo llamaban río muerto. Años de limpieza por parte de la ciudad y sus vecinos devolvieron los salmones, y en 2019 estas riberas se convirtieron en el segundo jardín nacional de Corea. Su corazón es Simnidaesup, un bosque de bambú que sigue el agua unos cuatro kilómetros. Dentro, el tráfico cede ante el golpeteo de las cañas al viento. En verano anidan las garzas, y en los atardeceres de invierno decenas de miles de grajos giran sobre el bambú.
  pt:
    name: Jardim Nacional do Taehwagang
    description: No auge industrial de Ulsan, o Taehwa era chamado de rio morto. Anos de limpeza pela cidade e pelos moradores trouxeram os salmões de volta, e em 2019 estas margens se tornaram o segundo jardim nacional da Coreia. Seu coração é o Simnidaesup, um bambuzal que acompanha a água por cerca de quatro quilômetros. Lá dentro, o trânsito dá lugar às batidas dos caules ao vento. Garças fazem ninho no verão, e nos entardeceres de inverno dezenas de milhares de gralhas rodopiam sobre o bambu.
  vi:
    name: Vườn cảnh quốc gia Taehwagang
    description: Thời Ulsan bùng nổ công nghiệp, Taehwa bị gọi là dòng sông chết. Sau nhiều năm thành phố và người dân làm sạch nước, cá hồi đã trở về, và năm 2019 bờ sông này thành khu vườn cấp quốc gia thứ hai của Hàn Quốc. Trung tâm là Simnidaesup, rừng tre chạy dọc sông khoảng bốn cây số. Bước vào trong, tiếng xe cộ nhường chỗ cho tiếng thân tre va nhau trong gió. Mùa hè cò trắng về làm tổ, còn chiều đông hàng vạn con quạ lượn vòng trên ngọn tre.
  th:
    name: สวนแห่งชาติแทฮวากัง
    description: ในยุคที่อุตสาหกรรมของอุลซานเฟื่องฟู แม่น้ำแทฮวาถูกเรียกว่าแม่น้ำที่ตายแล้ว เมืองและชาวเมืองฟื้นฟูอยู่หลายปีจนปลาแซลมอนกลับมา และใน ค.ศ. 2019 ริมฝั่งนี้ได้เป็นสวนแห่งชาติแห่งที่สองของเกาหลี หัวใจของสวนคือชิมนีแดซุบ ป่าไผ่เลียบน้ำยาวราวสี่กิโลเมตร เมื่อเดินเข้าไป เสียงรถจะกลายเป็นเสียงลำไผ่กระทบกันตามลม ฤดูร้อนมีนกยางมาทำรัง ส่วนยามเย็นฤดูหนาว อีกาหลายหมื่นตัวบินวนเหนือป่าไผ่
  id:
    name: Kebun Nasional Taehwagang
    description: Pada masa ledakan industri Ulsan, Taehwa dijuluki sungai mati. Pembersihan bertahun-tahun oleh kota dan warganya membuat salmon kembali, dan pada 2019 bantaran ini menjadi kebun nasional kedua di Korea. Jantungnya adalah Simnidaesup, hutan bambu yang mengikuti aliran sungai sekitar empat kilometer. Di dalamnya, deru lalu lintas berganti ketukan batang bambu tertiup angin. Kuntul bersarang pada musim panas, dan pada senja musim dingin puluhan ribu gagak berputar di atas rumpun bambu.
