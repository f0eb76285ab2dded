id: tour-125957
region: chungnam
lat: 36.129938
lng: 127.492376
address: 충청남도 금산군 금성면 의총길 50
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
closedWeekdays: [monday]
texts:
  ko:
    name: 칠백의총
    description: 봉분은 하나지만 이곳에 묻힌 사람은 칠백 명입니다. 임진왜란이 일어난 1592년, 선비 조헌이 모은 의병은 영규 대사의 승병과 함께 금산의 일본군을 공격했습니다. 곡창인 호남으로 가는 길을 막으려는 싸움이었으나, 수에서 크게 밀린 이들은 끝까지 맞서다 모두 전사했습니다. 나흘 뒤 조헌의 제자 두 사람이 유해를 거두어 한곳에 모시고 칠백의총이라 이름 붙였습니다. 문을 차례로 지나 위패를 모신 사당에 들른 뒤, 그 뒤편 계단을 올라 무덤 앞에 서 보시기 바랍니다.
  en:
    name: Tomb of the Seven Hundred Martyrs
    description: There is only one mound here, but it holds seven hundred people. In 1592, volunteers raised by the scholar Jo Heon joined the monk soldiers of Yeonggyu to attack Japanese troops at Geumsan, hoping to keep them from the rice lands of the southwest. Badly outnumbered, they fought until none was left. Four days later, two of Jo's students gathered the dead into a common grave. Pass through the gates to the shrine with their spirit tablets, then climb the steps behind it to the tomb.
  ja:
    name: 七百義塚
    description: 墳丘は一つですが、ここには七百人が眠っています。1592年、儒学者の趙憲が集めた義兵は、霊圭の率いる僧兵とともに錦山の日本軍を攻めました。南西部の穀倉地帯への道を阻むための戦いでしたが、数で大きく劣り、全員が戦死します。四日後、趙憲の二人の弟子が遺骸を集め、一つの墓に葬りました。門を順にくぐって位牌を祀る祠堂を訪ね、その裏の石段を上って墓の前に立ってみてください。
  zh-Hans:
    name: 七百义冢
    description: 这里只有一座坟丘，却安葬着七百人。1592年，儒生赵宪召集的义兵与灵圭大师的僧兵一同进攻锦山的日军，想阻止敌人进入西南部的粮仓。他们寡不敌众，奋战到最后一人。四天后，赵宪的两位弟子收殓遗骸，合葬于一处。请依次穿过几道门，先到供奉牌位的祠堂，再登上后面的台阶来到墓前。
  es:
    name: Tumba de los Setecientos Mártires
    description: Aquí hay un solo túmulo, pero guarda a setecientas personas. En 1592, los voluntarios reunidos por el erudito Jo Heon se unieron a los monjes soldados de Yeonggyu para atacar a las tropas japonesas en Geumsan y apartarlas de los arrozales del suroeste. Muy inferiores en número, lucharon hasta que no quedó ninguno. Cuatro días después, dos discípulos de Jo reunieron a los muertos en una fosa común. Cruce las puertas hasta el santuario con sus tablillas y suba después los escalones traseros hasta la tumba.
  pt:
    name: Túmulo dos Setecentos Mártires
    description: Há um único monte aqui, mas ele guarda setecentas pessoas. Em 1592, voluntários reunidos pelo erudito Jo Heon juntaram-se aos monges soldados de Yeonggyu para atacar as tropas japonesas em Geumsan e afastá-las dos arrozais do sudoeste. Em número muito menor, lutaram até não restar ninguém. Quatro dias depois, dois discípulos de Jo recolheram os mortos numa sepultura comum. Passe pelos portões até o santuário com as tabuletas memoriais e suba em seguida os degraus dos fundos até o túmulo.
  vi:
    name: Mộ bảy trăm nghĩa sĩ
    description: Nơi đây chỉ có một nấm mộ, nhưng bên trong là bảy trăm con người. Năm 1592, nghĩa binh do nho sĩ Jo Heon chiêu mộ cùng tăng binh của đại sư Yeonggyu tấn công quân Nhật ở Geumsan, mong chặn đường vào vựa lúa tây nam. Quân số quá chênh lệch, họ chiến đấu đến người cuối cùng. Bốn ngày sau, hai học trò của Jo Heon thu nhặt thi hài và chôn chung một chỗ. Hãy qua các cổng đến đền thờ bài vị, rồi lên bậc thang phía sau để tới mộ.
  th:
    name: สุสานเจ็ดร้อยวีรชน
    description: ที่นี่มีเนินสุสานเพียงเนินเดียว แต่ฝังร่างไว้ถึงเจ็ดร้อยคน ใน ค.ศ. 1592 กองอาสาที่บัณฑิตโชฮอนรวบรวมได้ร่วมกับทหารพระของพระยองกยูเข้าตีทัพญี่ปุ่นที่คึมซัน หวังสกัดไม่ให้ไปถึงอู่ข้าวทางตะวันตกเฉียงใต้ แม้กำลังน้อยกว่ามาก พวกเขาก็สู้จนคนสุดท้าย สี่วันต่อมาศิษย์สองคนของโชฮอนเก็บร่างมาฝังรวมกัน เดินผ่านประตูไปยังศาลที่ตั้งป้ายวิญญาณ แล้วขึ้นบันไดด้านหลังไปยังสุสาน
  id:
    name: Makam Tujuh Ratus Pahlawan
    description: Hanya ada satu gundukan di sini, tetapi isinya tujuh ratus orang. Pada 1592 para sukarelawan yang dihimpun cendekiawan Jo Heon bergabung dengan prajurit biksu Yeonggyu untuk menyerang pasukan Jepang di Geumsan dan menjauhkan mereka dari lumbung padi di barat daya. Meski kalah jumlah, mereka bertempur hingga orang terakhir. Empat hari kemudian, dua murid Jo mengumpulkan jenazah dalam satu liang. Lewati gerbang menuju kuil tempat papan arwah mereka, lalu naiki tangga di belakangnya menuju makam.
