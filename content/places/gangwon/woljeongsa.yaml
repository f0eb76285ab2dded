id: tour-125772
region: gangwon
lat: 37.731571
lng: 128.592524
address: 강원특별자치도 평창군 진부면 오대산로 374-8
importance: 3
category: history
placeType: temple
era: silla
texts:
  ko:
    name: 월정사
    description: 일주문에서 절까지 약 1킬로미터의 흙길에 전나무 1,700여 그루가 늘어서 있습니다. 눈이 쌓이면 발소리까지 잦아드는 길입니다. 643년 자장율사는 오대산을 지혜의 보살인 문수보살이 머무는 산으로 여겨 이곳에 절을 열었습니다. 전각은 한국전쟁 때 불타 다시 지었지만, 마당의 팔각구층석탑은 고려 시대부터 자리를 지켜 온 국보입니다. 층마다 모서리에 달린 풍경 소리에 귀 기울여 보시기 바랍니다. 탑 앞에 무릎 꿇은 보살상은 복제품이며 원본은 성보박물관에 있습니다.
  en:
    name: Woljeongsa Temple
    description: Some 1,700 fir trees line the kilometre of earthen path from the first gate, a walk that snow makes almost silent. The monk Jajang founded the temple in 643, believing Odaesan to be the home of Manjusri, the Bodhisattva of Wisdom. Its halls burned in the Korean War, but the octagonal nine-storey pagoda, a National Treasure from the Goryeo period, survived. Listen for the small bells at its corners. The bodhisattva kneeling before it is a copy; the original is in the temple museum.
  ja:
    name: 月精寺
    description: 一柱門から約1キロメートルの土の道に、1,700本ほどのモミが立ち並びます。雪が積もると足音まで消える道です。643年、慈蔵律師は五台山を知恵の仏である文殊菩薩の住む山と考え、ここに寺を開きました。お堂は朝鮮戦争で焼けて再建されましたが、庭の八角九層石塔は高麗時代から残る国宝です。各層の角に下がる風鐸の音に耳を澄ませてください。塔の前にひざまずく菩薩像は複製で、実物は寺の博物館にあります。
  zh-Hans:
    name: 月精寺
    description: 从一柱门起约一公里的土路两旁，立着一千七百多棵冷杉，积雪时连脚步声都会消失。643年，慈藏律师认为五台山是象征智慧的文殊菩萨的道场，便在此建寺。殿宇在朝鲜战争中被焚毁，后经重建，院中的八角九层石塔却是从高丽时代留存至今的国宝。请听听每层檐角的风铃声。跪在塔前的菩萨像是复制品，原件收藏在寺院的博物馆里。
  es:
    name: Templo Woljeongsa
    description: Unos 1700 abetos flanquean el kilómetro de sendero que parte de la primera puerta, un paseo que la nieve vuelve casi mudo. El monje Jajang fundó el templo en 643, convencido de que el monte Odaesan era la morada de Manjusri, el bodhisattva de la sabiduría. Sus salas ardieron en la guerra de Corea, pero sobrevivió la pagoda octogonal de nueve pisos, Tesoro Nacional de la época Goryeo. Escuche las campanillas de sus esquinas. El bodhisattva arrodillado ante ella es una copia; el original está en el museo del templo.
  pt:
    name: Templo Woljeongsa
    description: Cerca de 1.700 abetos ladeiam o quilômetro de trilha que parte do primeiro portão, um caminho quase silencioso quando neva. O monge Jajang fundou o templo em 643, por crer que o monte Odaesan era a morada de Manjusri, o bodisatva da sabedoria. Os salões queimaram na Guerra da Coreia, mas o pagode octogonal de nove andares, Tesouro Nacional do período Goryeo, resistiu. Escute os sininhos nos cantos. O bodisatva ajoelhado diante dele é uma cópia; o original está no museu do templo.
  vi:
    name: Chùa Woljeongsa
    description: Khoảng 1.700 cây linh sam đứng dọc một kilômét đường đất từ cổng ngoài, nơi tuyết phủ làm tiếng bước chân cũng lặng đi. Sư Jajang lập chùa năm 643 vì tin núi Odaesan là nơi ngự của Văn Thù, vị Bồ Tát trí tuệ. Các điện bị cháy trong Chiến tranh Triều Tiên, nhưng tháp đá bát giác chín tầng, quốc bảo thời Goryeo, vẫn còn. Hãy lắng nghe những chiếc chuông gió ở góc tháp. Tượng Bồ Tát quỳ phía trước là bản sao, còn bản gốc nằm trong bảo tàng của chùa.
  th:
    name: วัดวอลจองซา
    description: สนเฟอร์ราว 1,700 ต้นเรียงขนาบทางดินยาวหนึ่งกิโลเมตรจากประตูชั้นนอก ยามหิมะคลุมแม้เสียงฝีเท้าก็แทบเงียบหาย พระชาจังสร้างวัดใน ค.ศ. 643 ด้วยเชื่อว่าเขาโอแดซานเป็นที่สถิตของพระมัญชุศรี พระโพธิสัตว์แห่งปัญญา วิหารถูกเผาในสงครามเกาหลี แต่เจดีย์หินแปดเหลี่ยมเก้าชั้นซึ่งเป็นสมบัติประจำชาติสมัยโครยอยังอยู่ ลองฟังเสียงกระดิ่งตามมุมเจดีย์ รูปพระโพธิสัตว์ที่คุกเข่าอยู่ด้านหน้าเป็นองค์จำลอง องค์จริงอยู่ในพิพิธภัณฑ์ของวัด
  id:
    name: Kuil Woljeongsa
    description: Sekitar 1.700 pohon cemara mengapit jalan tanah sepanjang satu kilometer dari gerbang pertama, yang nyaris senyap saat bersalju. Biksu Jajang mendirikan kuil ini pada 643 karena meyakini Gunung Odaesan sebagai kediaman Manjusri, Bodhisatwa Kebijaksanaan. Aula-aulanya terbakar dalam Perang Korea, tetapi pagoda segi delapan bertingkat sembilan, Harta Nasional dari masa Goryeo, tetap bertahan. Dengarkan lonceng kecil di sudut-sudutnya. Arca bodhisatwa yang berlutut di depannya adalah tiruan; aslinya ada di museum kuil.
