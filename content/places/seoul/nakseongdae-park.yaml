id: tour-126513
region: seoul
lat: 37.471078
lng: 126.960231
address: 서울특별시 관악구 낙성대로 77
importance: 2
category: history
placeType: shrine
era: goryeo
texts:
  ko:
    name: 낙성대공원
    description: 낙성대는 별이 떨어진 곳이라는 뜻입니다. 948년 이 근처에서 강감찬이 태어나던 밤 큰 별이 떨어졌다는 전설에서 온 이름입니다. 문관이던 그는 일흔이 넘은 나이에 고려군을 이끌고 1019년 귀주에서 거란군을 크게 무찔렀습니다. 1970년대에 꾸민 공원의 광장에는 말을 달리는 장군의 동상이 있고, 안쪽 사당 안국사에는 영정을 모셨습니다. 문을 들어서면 생가터에서 옮겨 온 고려 시대 삼층석탑을 찾아보십시오.
  en:
    name: Nakseongdae Park
    description: Nakseongdae means the place where a star fell. Legend says that one dropped from the sky when Gang Gam-chan was born nearby in 948. A civil official, he was over seventy when he led Goryeo's army to crush the Khitan invaders at Gwiju in 1019. The park, laid out in the 1970s, has a statue of him on a galloping horse and a shrine, Anguksa, that holds his portrait. Inside the gate, look for the three-storey Goryeo pagoda brought from his birthplace.
  ja:
    name: 落星垈公園
    description: 落星垈とは、星が落ちた場所という意味です。948年にこの近くで姜邯賛が生まれたとき、大きな星が落ちたという伝説に由来します。文官だった彼は70歳を過ぎて高麗軍を率い、1019年に亀州で契丹軍を大破しました。1970年代に整備された公園には馬を駆る将軍の銅像があり、奥の祠堂、安国祠には肖像画がまつられています。門を入ったら、生家跡から移された高麗時代の三層石塔を探してみてください。
  zh-Hans:
    name: 落星垈公园
    description: 落星垈的意思是星星坠落之地。相传948年姜邯赞在附近出生时，有一颗大星从天而降。他本是文官，年过七十还统率高丽军队，于1019年在龟州大破契丹军。公园建于二十世纪七十年代，广场上立着将军策马奔驰的铜像，里面的安国祠供奉着他的画像。进门后，请找一找从他出生地迁来的高丽时代三层石塔。
  es:
    name: Parque Nakseongdae
    description: Nakseongdae significa lugar donde cayó una estrella. Según la leyenda, una descendió del cielo cuando Gang Gam-chan nació cerca de aquí en 948. Funcionario civil, tenía más de setenta años cuando dirigió el ejército de Goryeo y aplastó a los invasores kitán en Gwiju, en 1019. El parque, creado en los años setenta, tiene una estatua suya al galope y un santuario, Anguksa, con su retrato. Tras la puerta, busque la pagoda de tres pisos de época Goryeo, traída de su lugar de nacimiento.
  pt:
    name: Parque Nakseongdae
    description: Nakseongdae significa lugar onde caiu uma estrela. Diz a lenda que uma desceu do céu quando Gang Gam-chan nasceu aqui perto, em 948. Funcionário civil, ele tinha mais de setenta anos quando comandou o exército de Goryeo e esmagou os invasores khitan em Gwiju, em 1019. O parque, criado nos anos 1970, tem uma estátua dele a galope e um santuário, Anguksa, com seu retrato. Depois do portão, procure o pagode de três andares da era Goryeo, trazido do local onde ele nasceu.
  vi:
    name: Công viên Nakseongdae
    description: Nakseongdae nghĩa là nơi sao rơi. Tương truyền một ngôi sao lớn đã sa xuống khi Gang Gam-chan chào đời gần đây năm 948. Vốn là quan văn, ông đã ngoài bảy mươi khi chỉ huy quân Goryeo đại phá quân Khiết Đan ở Gwiju năm 1019. Công viên xây dựng vào thập niên 1970 có tượng ông phi ngựa và đền Anguksa thờ chân dung ông. Qua cổng đền, hãy tìm ngôi tháp đá ba tầng thời Goryeo được dời về từ nơi ông sinh ra.
  th:
    name: สวนนักซองแด
    description: นักซองแดแปลว่าที่ซึ่งดาวตกลงมา ตำนานเล่าว่ามีดาวดวงใหญ่ตกจากฟ้าเมื่อคังกัมชันเกิดใกล้ที่นี่ใน ค.ศ. 948 เขาเป็นขุนนางฝ่ายพลเรือน และอายุกว่าเจ็ดสิบปีแล้วเมื่อนำทัพโครยอบดขยี้ผู้รุกรานชาวคีตันที่ควีจูใน ค.ศ. 1019 สวนซึ่งสร้างในทศวรรษ 1970 มีรูปปั้นเขาควบม้าและศาลอันกุกซาที่ประดิษฐานภาพเหมือน เมื่อผ่านประตูเข้าไป ลองมองหาเจดีย์หินสามชั้นสมัยโครยอที่ย้ายมาจากบ้านเกิดของเขา
  id:
    name: Taman Nakseongdae
    description: Nakseongdae berarti tempat bintang jatuh. Konon sebuah bintang jatuh dari langit ketika Gang Gam-chan lahir di dekat sini pada 948. Ia pejabat sipil, dan usianya sudah lewat tujuh puluh saat memimpin tentara Goryeo menghancurkan penyerbu Khitan di Gwiju pada 1019. Taman yang dibuat pada 1970-an ini memiliki patungnya di atas kuda yang berlari serta kuil Anguksa yang menyimpan potretnya. Di balik gerbang, carilah pagoda tiga tingkat zaman Goryeo yang dipindahkan dari tempat kelahirannya.
