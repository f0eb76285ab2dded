id: tour-1825463
region: gyeonggi
lat: 37.184561
lng: 127.049025
address: 경기도 오산시 경기대로 742
importance: 2
category: history
placeType: museum
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 유엔군 초전기념관
    description: 전쟁이 터지고 열흘 뒤인 1950년 7월 5일, 유엔 지상군은 이 죽미령 고개에서 처음으로 북한군과 맞붙었습니다. 일본에서 급히 건너온 미군 스미스 부대 오백여 명은 빗속에 진지를 팠지만, 가진 무기로는 전차를 막을 수 없었습니다. 부대는 여섯 시간 남짓 버틴 끝에 큰 피해를 입고 물러났습니다. 2013년 전투 현장에 문을 연 기념관은 그날의 경과와 병사들의 이야기를 전합니다. 밖으로 나가면 평화공원과 초전기념비가 고갯길을 지키고 있습니다.
  en:
    name: UN Forces First Battle Memorial Hall
    description: On July 5, 1950, ten days into the Korean War, United Nations ground troops first met the North Korean army here at Jungmiryeong Pass. Some five hundred Americans of Task Force Smith, rushed from Japan, dug in under the rain, but their weapons could not stop the tanks. After about six hours they withdrew with heavy losses. The hall, opened on the battlefield in 2013, follows that day and the men who lived it. Outside, a peace park and monuments overlook the road they defended.
  ja:
    name: 国連軍初戦記念館
    description: 開戦から十日後の1950年7月5日、国連軍の地上部隊はこの竹美嶺の峠で初めて北朝鮮軍と戦いました。日本から急派された米軍スミス支隊の五百人余りは雨の中で陣地を掘りましたが、手持ちの武器では戦車を止められませんでした。部隊は六時間ほど持ちこたえた末、大きな損害を受けて撤退します。2013年に戦場跡に開館した記念館は、その一日と兵士たちの物語を伝えています。外には平和公園と記念碑があり、峠道を見下ろしています。
  zh-Hans:
    name: 联合国军初战纪念馆
    description: '1950年7月5日，战争爆发十天后，联合国军地面部队在这处竹美岭山口首次与朝鲜人民军交战。从日本紧急调来的美军史密斯特遣队五百余人冒雨构筑阵地，手中的武器却挡不住坦克。坚守约六个小时后，部队伤亡惨重，被迫撤退。纪念馆2013年在战场旧址开馆，讲述当天的经过和士兵们的故事。馆外的和平公园与纪念碑俯瞰着他们曾据守的公路。'
  es:
    name: Memorial de la Primera Batalla de las Fuerzas de la ONU
    description: El 5 de julio de 1950, diez días después de estallar la guerra de Corea, las tropas terrestres de la ONU chocaron por primera vez con el ejército norcoreano en este paso de Jungmiryeong. Unos quinientos estadounidenses de la Fuerza Smith, llegados de Japón, se atrincheraron bajo la lluvia, pero sus armas no detuvieron los tanques. Tras unas seis horas se retiraron con graves bajas. El memorial, abierto en el campo de batalla en 2013, narra aquel día y sus protagonistas. Fuera, un parque de la paz y varios monumentos dominan la carretera.
  pt:
    name: Memorial da Primeira Batalha das Forças da ONU
    description: Em 5 de julho de 1950, dez dias após o início da Guerra da Coreia, tropas terrestres da ONU enfrentaram pela primeira vez o exército norte-coreano neste passo de Jungmiryeong. Cerca de quinhentos americanos da Força-Tarefa Smith, trazidos às pressas do Japão, cavaram trincheiras sob chuva, mas suas armas não detiveram os tanques. Após umas seis horas, recuaram com pesadas baixas. O memorial, aberto no campo de batalha em 2013, narra aquele dia e seus soldados. Lá fora, um parque da paz e monumentos dominam a estrada.
  vi:
    name: Nhà tưởng niệm trận đầu của quân Liên Hợp Quốc
    description: Ngày 5 tháng 7 năm 1950, mười ngày sau khi chiến tranh bùng nổ, bộ binh Liên Hợp Quốc lần đầu giao chiến với quân Triều Tiên tại đèo Jungmiryeong này. Khoảng năm trăm lính Mỹ thuộc Lực lượng Smith, được điều gấp từ Nhật, đào công sự dưới mưa nhưng vũ khí của họ không chặn nổi xe tăng. Sau chừng sáu giờ, họ rút lui với tổn thất nặng. Nhà tưởng niệm mở cửa trên chiến trường xưa năm 2013, kể lại ngày hôm ấy và những người lính. Bên ngoài, công viên hòa bình và các đài kỷ niệm nhìn xuống con đường họ từng trấn giữ.
  th:
    name: หอรำลึกการรบครั้งแรกของกองกำลังสหประชาชาติ
    description: วันที่ 5 กรกฎาคม ค.ศ. 1950 สิบวันหลังสงครามเกาหลีปะทุ ทหารราบสหประชาชาติปะทะกองทัพเกาหลีเหนือเป็นครั้งแรกที่ช่องเขาชุงมีรยองแห่งนี้ ทหารอเมริกันราวห้าร้อยนายของหน่วยเฉพาะกิจสมิธซึ่งเร่งมาจากญี่ปุ่นขุดที่มั่นกลางสายฝน แต่อาวุธที่มีหยุดรถถังไม่ได้ หลังต้านอยู่ราวหกชั่วโมงจึงถอนกำลังพร้อมความสูญเสียหนัก หอรำลึกเปิดบนสมรภูมิเดิมใน ค.ศ. 2013 เล่าเหตุการณ์วันนั้นและเรื่องของเหล่าทหาร ด้านนอกมีสวนสันติภาพและอนุสาวรีย์ตั้งอยู่เหนือถนนที่พวกเขาเคยป้องกัน
  id:
    name: Gedung Peringatan Pertempuran Pertama Pasukan PBB
    description: Pada 5 Juli 1950, sepuluh hari setelah Perang Korea pecah, pasukan darat PBB pertama kali menghadapi tentara Korea Utara di Celah Jungmiryeong ini. Sekitar lima ratus prajurit Amerika dari Satuan Tugas Smith, yang didatangkan dari Jepang, menggali parit di tengah hujan, tetapi senjata mereka tak mampu menahan tank. Setelah kira-kira enam jam mereka mundur dengan banyak korban. Gedung yang dibuka di medan tempur pada 2013 ini mengisahkan hari itu dan para prajuritnya. Di luar, taman perdamaian dan monumen menghadap jalan yang mereka pertahankan.
