id: tour-127855
region: gyeongbuk
lat: 35.996659
lng: 129.253661
address: 경상북도 경주시 강동면 양동마을길 93
importance: 3
category: history
placeType: village
designation: national-folk-heritage
era: joseon
worldHeritageId: 1324
texts:
  ko:
    name: 양동마을
    description: 혼인으로 맺어진 월성 손씨와 여강 이씨, 두 가문이 500년 넘게 함께 살아온 마을입니다. 성리학자 이언적이 이곳에서 태어났습니다. 집의 높이가 곧 신분이어서, 종가의 기와집은 산등성이에 앉고 일하던 사람들의 초가는 그 아래에 모여 있습니다. 입구에서는 일부만 보이니 골짜기마다 난 길을 따라 들어가 보십시오. 들판을 내려다보는 단정한 관가정과 지붕이 겹겹이 이어진 향단을 견주면 두 집안의 개성이 드러납니다. 주민이 사는 집도 많습니다.
  en:
    name: Yangdong Village
    description: "Two clans linked by marriage, the Wolseong Son and the Yeogang Yi, have shared this village for over five centuries. The Confucian philosopher Yi Eon-jeok was born here. Height signals rank: tiled houses of the senior families occupy the ridges, while their workers' thatched cottages cluster below. Only a fraction is visible from the entrance, so follow the lanes into each valley. Compare restrained Gwangajeong, overlooking the fields, with many-roofed Hyangdan to sense the two families' characters. Many houses are still private homes."
  ja:
    name: 良洞村
    description: 婚姻で結ばれた月城孫氏と驪江李氏の二つの一族が、500年以上ともに暮らしてきた村です。儒学者の李彦迪はここで生まれました。家の高さは身分を表し、本家の瓦屋敷は尾根に、働く人々の藁ぶきの家はその下に集まっています。入口からは一部しか見えないので、谷ごとの小道を奥へ進んでみてください。田畑を見下ろす端正な観稼亭と、屋根が幾重にも連なる香壇を比べると、両家の個性が分かります。今も人が住む家が多くあります。
  zh-Hans:
    name: 良洞村
    description: 月城孙氏和骊江李氏两个家族因联姻而结缘，在这座村庄共同生活了五百多年，理学家李彦迪就出生在这里。房屋的高低代表身份：宗家的瓦房占据山脊，仆役的草屋聚在坡下。从村口只能看到一小部分，不妨沿小路走进每一道山谷。把俯瞰田野、端庄内敛的观稼亭和屋顶重重相连的香坛比一比，就能体会两家不同的性格。许多房屋至今仍是私人住宅。
  es:
    name: Aldea de Yangdong
    description: 'Dos clanes emparentados, los Son de Wolseong y los Yi de Yeogang, comparten esta aldea desde hace más de cinco siglos. Aquí nació el filósofo confuciano Yi Eon-jeok. La altura indica el rango: las casas de teja de los linajes principales ocupan las lomas, y las de paja de sus trabajadores se agrupan debajo. Desde la entrada se ve solo una parte, así que adéntrese en cada valle. Compare la sobria Gwangajeong, asomada a los campos, con Hyangdan y sus muchos tejados para captar el carácter de cada familia. Muchas casas siguen habitadas.'
  pt:
    name: Aldeia de Yangdong
    description: 'Dois clãs unidos por casamento, os Son de Wolseong e os Yi de Yeogang, dividem esta aldeia há mais de cinco séculos. Aqui nasceu o filósofo confuciano Yi Eon-jeok. A altura indica a posição social: as casas de telha das linhagens principais ocupam as cristas, e as de palha dos trabalhadores se agrupam abaixo. Da entrada se vê só uma parte, então entre em cada vale. Compare a sóbria Gwangajeong, voltada para os campos, com a Hyangdan, de muitos telhados, para sentir o caráter de cada família. Muitas casas seguem habitadas.'
  vi:
    name: Làng Yangdong
    description: 'Hai dòng họ thông gia, họ Son gốc Wolseong và họ Yi gốc Yeogang, đã chung sống ở làng này hơn năm thế kỷ. Nhà nho Yi Eon-jeok sinh ra tại đây. Độ cao thể hiện địa vị: nhà ngói của các chi trưởng nằm trên sống đồi, còn nhà tranh của người làm quây quần bên dưới. Từ cổng làng chỉ thấy một phần, nên hãy theo đường nhỏ vào từng thung lũng. So sánh nhà Gwangajeong mực thước nhìn ra đồng với nhà Hyangdan nhiều lớp mái, bạn sẽ thấy cá tính hai họ. Nhiều ngôi nhà vẫn có người ở.'
  th:
    name: หมู่บ้านยังดง
    description: ตระกูลซนแห่งวอลซองและตระกูลอีแห่งยอกังซึ่งเกี่ยวดองกัน อยู่ร่วมหมู่บ้านนี้มากว่าห้าร้อยปี อีออนจอก ปราชญ์ขงจื๊อ เกิดที่นี่ ความสูงบอกฐานะ บ้านหลังคากระเบื้องของสายตระกูลหลักอยู่บนสันเนิน ส่วนบ้านมุงฟางของคนงานรวมกันอยู่ด้านล่าง จากทางเข้าเห็นได้เพียงบางส่วน จึงควรเดินเข้าไปทีละหุบ ลองเทียบเรือนควันกาจองอันสำรวมที่มองลงสู่ทุ่งนา กับเรือนฮยังดันที่หลังคาซ้อนกัน จะเห็นบุคลิกของสองตระกูล หลายหลังยังมีคนอาศัยอยู่
  id:
    name: Desa Yangdong
    description: 'Dua marga yang berbesan, Son dari Wolseong dan Yi dari Yeogang, telah berbagi desa ini lebih dari lima abad. Filsuf Konfusianisme Yi Eon-jeok lahir di sini. Ketinggian menandakan derajat: rumah bergenting keluarga utama menempati punggung bukit, sedangkan pondok jerami pekerjanya berkumpul di bawah. Dari gerbang hanya sebagian yang terlihat, jadi susuri tiap lembah. Bandingkan Gwangajeong yang bersahaja dan menghadap sawah dengan Hyangdan yang beratap banyak untuk merasakan watak kedua keluarga. Banyak rumah masih dihuni.'
